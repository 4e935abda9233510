import { fakeDevice } from '../fakeDevice';

export const isAvailableAsync = async () => true;
export const activateKeepAwakeAsync = async (tag) => fakeDevice.wakeLockTags.add(tag);
export const deactivateKeepAwake = async (tag) => fakeDevice.wakeLockTags.delete(tag);
