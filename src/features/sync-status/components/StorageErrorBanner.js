import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';

import { useLocalState, useLocalStore } from '../../../services/hooks';
import { Notice } from '../../../shared/components/Notice';
import { useUnloadWarning } from '../../../shared/hooks/useUnloadWarning';
import { spacing } from '../../../shared/theme';

export function StorageErrorBanner() {
  const store = useLocalStore();
  const hasStorageError = useLocalState((state) => state.storageError !== null);
  useUnloadWarning(hasStorageError);
  if (!hasStorageError) return null;

  return (
    <Notice
      tone="danger"
      icon={TriangleAlert}
      title="Couldn’t save to this device."
      message="Free up some storage, and keep Scrubfolio open until your changes have synced."
      actions={[{ label: 'Try again', onPress: store.flushWrites }]}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginTop: spacing.md },
});
