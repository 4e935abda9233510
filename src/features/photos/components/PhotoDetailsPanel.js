import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PhotoLabelControl } from './PhotoLabelControl';
import { buildUpdateChanges } from '../../../domain/changes';
import { useLocalStore } from '../../../services/hooks';
import { TextField } from '../../../shared/components/TextField';
import { KeyboardStickyView } from '../../../shared/layout/keyboard';
import { createThemedStyles, spacing } from '../../../shared/theme';
import { ConflictNotice } from '../../history/components/ConflictNotice';
import { useAutosavedField } from '../../records/useAutosavedField';

export function PhotoDetailsPanel({ photo }) {
  const styles = useStyles();
  const store = useLocalStore();
  const insets = useSafeAreaInsets();
  const caption = useAutosavedField({ collection: 'photos', recordId: photo.id, field: 'caption' });

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={styles.panel}>
      <View style={[styles.content, { marginBottom: insets.bottom }]}>
        <ConflictNotice collection="photos" recordId={photo.id} />
        <PhotoLabelControl
          value={photo.label}
          onChange={(label) => store.commitChanges(buildUpdateChanges('photos', photo, { label }))}
        />
        <TextField
          label="Caption"
          placeholder="What to notice"
          returnKeyType="done"
          error={caption.error}
          {...caption.inputProps}
        />
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: { alignItems: 'center', backgroundColor: colors.background },
  content: { width: '100%', maxWidth: 560, gap: spacing.md, padding: spacing.lg },
}));
