import { formatSurgeonName, getSurgeonInitials } from './surgeonName.js';

test.each([
  ['Lena', 'Ortiz', 'Dr. Lena Ortiz'],
  ['Dr. Lena', 'Ortiz', 'Dr. Lena Ortiz'],
  ['', 'Dr.Ortiz', 'Dr. Ortiz'],
  ['Dr.', 'Dr. Ortiz', 'Dr. Ortiz'],
  ['Prof. Lena', 'Ortiz', 'Prof. Lena Ortiz'],
  ['Mr', 'Drake', 'Mr Drake'],
  ['Drew', 'Doctor', 'Dr. Drew Doctor'],
])('"%s" "%s" is shown as "%s"', (firstName, lastName, expectedName) => {
  expect(formatSurgeonName({ firstName, lastName })).toBe(expectedName);
});

test('initials skip a typed title', () => {
  expect(getSurgeonInitials({ firstName: 'Dr. Sofía', lastName: 'Álvarez' })).toBe('SÁ');
});
