import { getFieldValue } from '../../domain/changes';
import { buildUpdateChangesWithHistory } from '../../domain/revisions';
import { useLocalStore } from '../../services/hooks';
import { useToast } from '../../shared/toasts/ToastProvider';

/** Returns `replaceText(revision, text)`: an edit of the revision's field, with Undo. */
export function useReplaceText() {
  const store = useLocalStore();
  const showToast = useToast();

  return function replaceText({ recordCollection, recordId, field }, text) {
    const getRecord = () => store.getRecord(recordCollection, recordId);
    const setText = (value) =>
      store.commitChanges(
        buildUpdateChangesWithHistory(recordCollection, getRecord(), { [field]: value }),
      );
    const previousText = getFieldValue(getRecord(), field);
    setText(text);
    showToast({
      message: 'Text restored',
      action: { label: 'Undo', onPress: () => setText(previousText) },
    });
  };
}
