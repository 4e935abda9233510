import { addDeviceListener, fakeDevice } from '../fakeDevice';

export const NetworkStateType = { NONE: 'NONE', WIFI: 'WIFI', CELLULAR: 'CELLULAR' };

function getNetworkState() {
  return { type: fakeDevice.networkType, isConnected: fakeDevice.networkType !== 'NONE' };
}

export const getNetworkStateAsync = async () => getNetworkState();
export const addNetworkStateListener = (listener) =>
  addDeviceListener('network', () => listener(getNetworkState()));
