import { rebaseFormDraft } from './rebaseFormDraft';

function buildBase(text) {
  const values = { phone: text, hospital: text };
  return { values, record: { ...values, fieldUpdatedAt: values } };
}

const DRAFT = { base: buildBase('old'), values: { phone: 'typed', hospital: 'old' } };

test('an untouched field shows its current value', () => {
  expect(rebaseFormDraft(DRAFT, buildBase('new')).values).toEqual({
    phone: 'typed',
    hospital: 'new',
  });
});

test('an edited field keeps the timestamp that the user saw', () => {
  expect(rebaseFormDraft(DRAFT, buildBase('new')).base.record.fieldUpdatedAt).toEqual({
    phone: 'old',
    hospital: 'new',
  });
});
