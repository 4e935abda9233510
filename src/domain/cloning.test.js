import { appendCopySuffix } from './cloning.js';

test('a short title is kept whole', () => {
  expect(appendCopySuffix('Total knee')).toBe('Total knee (copy)');
});

test('a long title is shortened to fit 120 characters', () => {
  expect(appendCopySuffix('x'.repeat(120))).toBe(`${'x'.repeat(112)}… (copy)`);
});

test('shortening does not split a surrogate pair', () => {
  expect(appendCopySuffix(`x${'🦴'.repeat(59)}`).isWellFormed()).toBe(true);
});
