import { addDeviceListener, fakeDevice } from '../fakeDevice';

export const AndroidImportance = { HIGH: 6 };
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
export const dismissAllNotificationsAsync = jest.fn();

export const getPermissionsAsync = async () => ({ granted: fakeDevice.permissions.notifications });
export const requestPermissionsAsync = getPermissionsAsync;

export async function scheduleNotificationAsync(request) {
  if (request.trigger.date <= Date.now()) {
    throw new Error(`trigger.date ${request.trigger.date} is in the past`);
  }
  fakeDevice.scheduledNotifications.set(request.identifier, request);
}

export const getAllScheduledNotificationsAsync = async () => [
  ...fakeDevice.scheduledNotifications.values(),
];
export const cancelScheduledNotificationAsync = async (identifier) =>
  fakeDevice.scheduledNotifications.delete(identifier);
export const cancelAllScheduledNotificationsAsync = async () =>
  fakeDevice.scheduledNotifications.clear();

export const addNotificationResponseReceivedListener = (listener) =>
  addDeviceListener('notificationResponse', listener);
export const getLastNotificationResponse = () => fakeDevice.lastNotificationResponse;

export function clearLastNotificationResponse() {
  fakeDevice.lastNotificationResponse = null;
}
