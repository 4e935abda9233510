import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { StyleSheet } from 'react-native';

import { MAX_NOTE_BODY_LENGTH } from '../../../domain/limits';
import { getLengthError } from '../../../domain/text';
import { useDeviceValue, useLocalStore } from '../../../services/hooks';
import { TextField } from '../../../shared/components/TextField';
import { PlainScreen } from '../../../shared/layout/PlainScreen';
import { ScreenScrollView } from '../../../shared/layout/ScreenScrollView';
import { useFormDraft } from '../../records/useFormDraft';
import { PASTED_TEXT_NAME, PREVIEW_FORM_ID } from '../notes/pastedText';

const PLACEHOLDER =
  'Total knee, Dr. Ortiz\nGloves: 7\nPosition: supine\nTrays:\n- Major ortho\nClosure: 2-0 Vicryl';

export function PasteNotesScreen({ navigation }) {
  const store = useLocalStore();
  const text = useDeviceValue(PASTED_TEXT_NAME) ?? '';
  const previewDraft = useFormDraft(PREVIEW_FORM_ID);
  const error = getLengthError(text, MAX_NOTE_BODY_LENGTH);

  function handleChangeText(newText) {
    store.setDeviceValue(PASTED_TEXT_NAME, newText || null);
    previewDraft.removeDraft();
  }

  const previewAction = {
    label: 'Preview',
    icon: ArrowRight,
    isDisabled: text.trim() === '' || error !== null,
    onPress: () => navigation.navigate('PastePreview'),
  };
  return (
    <PlainScreen title="Paste your notes" footerActions={[previewAction]}>
      <ScreenScrollView>
        <TextField
          label="Notes for one procedure"
          placeholder={PLACEHOLDER}
          multiline
          autoFocus
          value={text}
          error={error}
          onChangeText={handleChangeText}
          inputStyle={styles.input}
        />
      </ScreenScrollView>
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 280 },
});
