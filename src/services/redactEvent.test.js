import { redactEvent } from './redactEvent';

test('removes addresses and message URLs from exception texts', () => {
  const event = {
    exception: { values: [{ value: 'Cannot open sms:?body=Vicryl for sam@example.com' }] },
  };

  expect(redactEvent(event).exception.values).toEqual([
    { value: 'Cannot open sms:[redacted] for [email]' },
  ]);
});

test('removes the request, user and extra data', () => {
  expect(redactEvent({ level: 'error', request: {}, user: {}, extra: {} })).toEqual({
    level: 'error',
  });
});
