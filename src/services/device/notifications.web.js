/** Reminders set on the portal are delivered by the user's phones. */
export const areNotificationsSupported = false;
export const hasExactAlarmSetting = false;
