import { buildPhoneUrl, parsePhone } from './phone.js';

test.each([
  ['555-0104', 'tel:5550104'],
  ['+44 20 7946 0958', 'tel:+442079460958'],
  ['(555) 010.4471 ext. 89', 'tel:5550104471,89'],
  ['\u202D(555) 010\u20114471\u202C', 'tel:5550104471'],
])('"%s" dials %s', (phone, expectedUrl) => {
  expect(buildPhoneUrl(phone)).toBe(expectedUrl);
});

test.each(['12', '123456', '1234567890123456', '12 x34567', 'call the desk'])(
  '"%s" is not a phone number',
  (text) => {
    expect(parsePhone(text)).toBeNull();
  },
);
