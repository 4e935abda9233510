import { createStore } from 'zustand/vanilla';

import { createPausableSubscription } from './pausableSubscription';

let listener;
let subscription;

beforeEach(() => {
  const store = createStore(() => ({}));
  listener = jest.fn();
  subscription = createPausableSubscription(store.subscribe);
  subscription.subscribe(listener);
  subscription.setPaused(true);
  store.setState({ count: 1 });
  store.setState({ count: 2 });
});

test('a listener is not notified while paused', () => {
  expect(listener).not.toHaveBeenCalled();
});

test('a listener is notified once on resume', () => {
  subscription.setPaused(false);

  expect(listener).toHaveBeenCalledTimes(1);
});
