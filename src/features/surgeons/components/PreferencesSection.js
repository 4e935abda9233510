import Hand from 'lucide-react-native/icons/hand';
import Music from 'lucide-react-native/icons/music';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { Icon } from '../../../shared/components/Icon';
import { IconTile } from '../../../shared/components/IconTile';
import { Touchable } from '../../../shared/components/Touchable';
import { spacing } from '../../../shared/theme';
import { EditableTextCard } from '../../records/components/EditableTextCard';

export const PREFERENCES_PLACEHOLDER = 'Music, positioning, anything they always want';

export function PreferencesSection({ surgeon, onEdit }) {
  return (
    <>
      <Card isPadded={false}>
        <Touchable onPress={onEdit} style={styles.gloveRow}>
          <IconTile icon={Hand} />
          <View style={styles.gloveText}>
            <AppText variant="secondary" color="textSecondary">
              Glove size
            </AppText>
            <AppText variant={surgeon.gloveSize ? 'heading' : 'body'}>
              {surgeon.gloveSize || 'Not noted yet'}
            </AppText>
          </View>
          <Icon icon={Pencil} color="textSecondary" />
        </Touchable>
      </Card>
      <EditableTextCard
        collection="surgeons"
        recordId={surgeon.id}
        field="generalPreferences"
        icon={Music}
        placeholder={PREFERENCES_PLACEHOLDER}
      />
    </>
  );
}

const styles = StyleSheet.create({
  gloveRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    paddingRight: spacing.xl,
    outlineOffset: -4,
  },
  gloveText: { flex: 1 },
});
