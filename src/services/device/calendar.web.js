/** A browser has no access to the device's calendar. */
export const isCalendarSupported = false;
