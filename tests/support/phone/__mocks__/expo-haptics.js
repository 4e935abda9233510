import { fakeDevice } from '../fakeDevice';

export const ImpactFeedbackStyle = { Light: 'light' };

export async function impactAsync() {
  fakeDevice.hapticCount += 1;
}
