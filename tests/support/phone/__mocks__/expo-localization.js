import { fakeDevice } from '../fakeDevice';

export const getCalendars = () => [{ uses24hourClock: fakeDevice.uses24HourClock }];
