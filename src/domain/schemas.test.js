import { procedureCodeSchema, procedureSchema, surgeonSchema } from './schemas.js';

const getErrorMessage = (schema, value) => schema.safeParse(value).error.issues[0].message;

test.each([
  [' 0671t ', '0671T'],
  ['00100', '00100'],
  ['  ', null],
])('the code "%s" is stored as %j', (text, expectedCode) => {
  expect(procedureCodeSchema.parse(text)).toBe(expectedCode);
});

test.each(['27447-AS', '27447 80', '27447as'])('"%s" is told to leave out the modifier', (text) => {
  expect(getErrorMessage(procedureCodeSchema, text)).toBe(
    'Leave out the modifier and enter just 27447.',
  );
});

test('a code of 4 characters is refused', () => {
  expect(getErrorMessage(procedureCodeSchema, '2744')).toBe(
    'Enter a code of 5 letters or digits, like 27447.',
  );
});

test('a title over 120 characters is refused with its count', () => {
  expect(getErrorMessage(procedureSchema.shape.title, 'x'.repeat(121))).toBe(
    '121 of 120 characters. Remove 1 character to save.',
  );
});

test.each([
  ['lastName', ' ', 'Enter a last name.'],
  ['email', 'ortiz@', 'Enter an e-mail address like name@example.com.'],
])('a surgeon’s %s of %j is refused', (field, text, expectedMessage) => {
  expect(getErrorMessage(surgeonSchema.shape[field], text)).toBe(expectedMessage);
});
