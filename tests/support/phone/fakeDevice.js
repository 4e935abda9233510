import { EventEmitter } from 'node:events';

export const SAFE_AREA_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function createInitialState() {
  return {
    events: new EventEmitter().setMaxListeners(0),
    networkType: 'WIFI',
    wakeLockTags: new Set(),
    openedUrls: [],
    canOpenUrls: true,
    clipboardText: '',
    isModalPresented: false,
    uses24HourClock: false,
    permissions: { calendar: true, camera: true, notifications: true },
    calendars: [
      { id: 'holidays', allowsModifications: false, isVisible: true, isPrimary: false },
      { id: 'personal', allowsModifications: true, isVisible: true, isPrimary: true },
    ],
    calendarEvents: new Map(),
    scheduledNotifications: new Map(),
    lastNotificationResponse: null,
    androidPickerDate: null,
    files: new Map(),
    /** AsyncStorage rejects writes of the keys that match this pattern. */
    failingKeyPattern: null,
    imageSaveOptions: null,
    pickedImageUris: [],
    pendingImageUris: [],
    hasMailAccount: true,
    composedEmails: [],
    composedTexts: [],
    sharedFileUris: [],
    printedPages: [],
    pickedDocument: null,
    hapticCount: 0,
  };
}

/** The state of the phone under test. The fakes in __mocks__ read and change it. */
export const fakeDevice = createInitialState();

export function resetFakeDevice() {
  Object.assign(fakeDevice, createInitialState());
}

/** iOS cannot present a picker or composer while a modal is still on screen. */
export function assertNoModalPresented() {
  if (fakeDevice.isModalPresented) throw new Error('A modal is still presented');
}

export function addDeviceListener(eventName, listener) {
  const { events } = fakeDevice;
  events.on(eventName, listener);
  return { remove: () => events.off(eventName, listener) };
}
