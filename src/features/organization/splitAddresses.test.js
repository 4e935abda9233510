import { splitAddresses } from './splitAddresses';

test.each([
  ['a@x.org, B@x.org;c@x.org\na@x.org d@x.org', ['a@x.org', 'b@x.org', 'c@x.org', 'd@x.org']],
  ['"Reyes, Jordan" <j@x.org>; Sam Okafor <s@x.org>', ['j@x.org', 's@x.org']],
  ['sam at x.org', ['sam at x.org']],
])('splits %j', (text, expectedAddresses) => {
  expect(splitAddresses(text)).toEqual(expectedAddresses);
});
