import { buildUpdateChanges, getFieldValue } from '../../../domain/changes';
import { COLLECTIONS } from '../../../domain/collections';
import { MAX_SECTION_LENGTH } from '../../../domain/limits';
import { useLocalStore } from '../../../services/hooks';
import { AppText } from '../../../shared/components/AppText';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { useReplaceText } from '../useReplaceText';

const SINGLE_VALUE_FIELDS = ['code', 'phone', 'email'];

/** Returns both texts as one, or null if the field cannot hold both. */
function combineTexts({ recordCollection, field, text }, currentText) {
  const { maxLength } = COLLECTIONS[recordCollection].textFields[field];
  const isMultiline = maxLength >= MAX_SECTION_LENGTH;
  const combinedText = [currentText, text].join(isMultiline ? '\n\n' : ' / ');
  return currentText && combinedText.length <= maxLength && !SINGLE_VALUE_FIELDS.includes(field)
    ? combinedText
    : null;
}

function VersionCard({ title, text, buttonLabel, onPress }) {
  return (
    <Card>
      <AppText variant="secondaryStrong" color="accent">
        {title}
      </AppText>
      <AppText selectable>{text || '(empty)'}</AppText>
      <Button variant="tinted" label={buttonLabel} onPress={onPress} />
    </Card>
  );
}

export function ConflictChoice({ revision, record, onResolved }) {
  const store = useLocalStore();
  const replaceText = useReplaceText();
  const currentText = getFieldValue(record, revision.field);
  const combinedText = combineTexts(revision, currentText);

  function resolveWith(text) {
    if (text !== currentText) replaceText(revision, text);
    store.commitChanges(buildUpdateChanges('revisions', revision, { reviewedAt: Date.now() }));
    onResolved();
  }

  return (
    <>
      <SectionHeader
        title={COLLECTIONS[revision.recordCollection].textFields[revision.field].label}
      />
      <VersionCard
        title="Showing now"
        text={currentText}
        buttonLabel="Keep this one"
        onPress={() => resolveWith(currentText)}
      />
      <VersionCard
        title="The other version"
        text={revision.text}
        buttonLabel="Use this one"
        onPress={() => resolveWith(revision.text)}
      />
      {combinedText && <Button label="Keep both" onPress={() => resolveWith(combinedText)} />}
    </>
  );
}
