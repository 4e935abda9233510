import * as Notifications from 'expo-notifications';
import { AppState, Linking, Platform } from 'react-native';

const CHANNEL_ID = 'reminders';

export const areNotificationsSupported = true;
/** From Android 14 on, alarms are inexact until the user allows otherwise. */
export const hasExactAlarmSetting = Platform.OS === 'android' && Platform.Version >= 34;

async function createChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Case reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

export async function hasNotificationPermission() {
  return (await Notifications.getPermissionsAsync()).granted;
}

export async function requestNotificationPermission() {
  // Android 13 shows its prompt only once a channel exists.
  await createChannel();
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Opens Android's "Alarms & reminders" setting, and resolves when the user returns. */
export async function openExactAlarmSettings() {
  await Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  await new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/**
 * Makes `notifications`, each `{ id, title, body, triggerAt }`, the only scheduled ones. One whose
 * time has passed is not scheduled, but is kept if Android has yet to deliver it.
 */
export async function setScheduledNotifications(notifications) {
  const unscheduled = new Map(
    notifications.map((notification) => [JSON.stringify(notification), notification]),
  );

  for (const { identifier, content } of await Notifications.getAllScheduledNotificationsAsync()) {
    const isCurrent = unscheduled.delete(content.data?.signature);
    if (!isCurrent) await Notifications.cancelScheduledNotificationAsync(identifier);
  }
  if (unscheduled.size === 0 || !(await hasNotificationPermission())) return;

  await createChannel();
  for (const [signature, { id, title, body, triggerAt }] of unscheduled) {
    if (triggerAt <= Date.now()) continue;
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { signature } },
      trigger: { type: 'date', date: triggerAt, channelId: CHANNEL_ID },
    });
  }
}

export async function clearNotifications() {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
}

/**
 * Shows notifications in the foreground too, and calls `onOpen` with the id of each that the user
 * opens, including the one that launched the app. Returns the unsubscriber.
 */
export function subscribeToOpenedNotifications(onOpen) {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  function handleResponse(response) {
    if (!response) return;
    Notifications.clearLastNotificationResponse();
    onOpen(response.notification.request.identifier);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
