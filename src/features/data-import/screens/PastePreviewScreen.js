import mapValues from 'lodash/mapValues';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod/v3';

import { COLLECTIONS } from '../../../domain/collections';
import { MAX_SECTION_LENGTH, MAX_SHORT_TEXT_LENGTH } from '../../../domain/limits';
import { buildCreateProcedureChanges } from '../../../domain/procedures';
import { buildUpdateChangesWithHistory } from '../../../domain/revisions';
import { createTextSchema, procedureSchema } from '../../../domain/schemas';
import { flattenSections, SECTIONS } from '../../../domain/sections';
import { selectActiveRecords } from '../../../domain/selectors';
import { formatShortSurgeonName, parseSurgeonName } from '../../../domain/surgeonName';
import { normalizeText } from '../../../domain/text';
import { createRecordId } from '../../../services/createRecordId';
import { useLocalStore, useRecord } from '../../../services/hooks';
import { CheckboxRow } from '../../../shared/components/CheckboxRow';
import { FormTextField } from '../../../shared/components/FormTextField';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SurgeonsField } from '../../procedures/components/SurgeonsField';
import { RecordFormScreen } from '../../records/components/RecordFormScreen';
import { useRecordForm } from '../../records/useRecordForm';
import { parseNotes } from '../notes/parseNotes';
import { PASTED_TEXT_NAME, PREVIEW_FORM_ID } from '../notes/pastedText';

const previewSchema = z.object({
  title: procedureSchema.shape.title,
  surgeonIds: procedureSchema.shape.surgeonIds,
  savesGloveSize: z.boolean(),
  ...mapValues(COLLECTIONS.procedures.defaults.sections, () =>
    createTextSchema(MAX_SECTION_LENGTH),
  ),
});

/** Returns the id of the one surgeon whose last name is a word of `title`, as a list. */
function findNamedSurgeonIds(title, surgeons) {
  const words = normalizeText(title).split(/[\s,.:()/–—-]+/);
  const matches = selectActiveRecords(surgeons).filter((surgeon) =>
    words.includes(normalizeText(parseSurgeonName(surgeon).lastName)),
  );
  return matches.length === 1 ? [matches[0].id] : [];
}

function GloveOffer({ form, gloveSize }) {
  const [surgeonIds, savesGloveSize] = useWatch({
    control: form.control,
    name: ['surgeonIds', 'savesGloveSize'],
  });
  const surgeon = useRecord('surgeons', surgeonIds[0]);
  if (
    !surgeon ||
    gloveSize === '' ||
    gloveSize === surgeon.gloveSize ||
    gloveSize.length > MAX_SHORT_TEXT_LENGTH
  ) {
    return null;
  }

  return (
    <RowGroup>
      <CheckboxRow
        title={`Save “${gloveSize}” as ${formatShortSurgeonName(surgeon)}’s glove size`}
        subtitle={surgeon.gloveSize && `Replaces “${surgeon.gloveSize}”`}
        isChecked={savesGloveSize}
        onChange={(isChecked) => form.setValue('savesGloveSize', isChecked)}
      />
    </RowGroup>
  );
}

export function PastePreviewScreen({ navigation }) {
  const store = useLocalStore();
  const [notes] = useState(() => parseNotes(store.getState().deviceValues[PASTED_TEXT_NAME] ?? ''));

  function createCard({ values: { title, surgeonIds, savesGloveSize, ...sections } }) {
    const procedureId = createRecordId();
    const surgeon = savesGloveSize && store.getRecord('surgeons', surgeonIds[0]);
    store.commitChanges([
      ...buildCreateProcedureChanges(procedureId, {
        title,
        surgeonIds,
        ...flattenSections(sections),
      }),
      ...(surgeon
        ? buildUpdateChangesWithHistory('surgeons', surgeon, { gloveSize: notes.gloveSize })
        : []),
    ]);
    store.setDeviceValue(PASTED_TEXT_NAME, null);
    navigation.replace('ProcedureCard', { procedureId });
  }

  const form = useRecordForm({
    formId: PREVIEW_FORM_ID,
    schema: previewSchema,
    initialValues: {
      title: notes.title,
      surgeonIds: findNamedSurgeonIds(notes.title, store.getState().records.surgeons),
      savesGloveSize: false,
      ...notes.sections,
    },
    onSave: createCard,
  });

  return (
    <RecordFormScreen title="Preview" form={form}>
      <FormTextField form={form} name="title" label="Title (required)" />
      <SurgeonsField form={form} />
      <GloveOffer form={form} gloveSize={notes.gloveSize} />
      {SECTIONS.map(({ key, label }) => (
        <FormTextField
          key={key}
          form={form}
          name={key}
          label={label}
          multiline
          inputStyle={styles.section}
        />
      ))}
    </RecordFormScreen>
  );
}

const styles = StyleSheet.create({
  section: { minHeight: 50 },
});
