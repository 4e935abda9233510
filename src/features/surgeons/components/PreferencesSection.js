import Hand from 'lucide-react-native/icons/hand';
import Music from 'lucide-react-native/icons/music';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { spacing } from '../../../shared/theme';
import { EditableTextCard } from '../../records/components/EditableTextCard';

export const PREFERENCES_PLACEHOLDER = 'Music, positioning, anything they always want';

export function PreferencesSection({ surgeon }) {
  return (
    <>
      <Card style={styles.gloveCard}>
        <IconTile icon={Hand} />
        <View style={styles.gloveText}>
          <AppText variant="secondary" color="textSecondary">
            Glove size
          </AppText>
          <AppText variant={surgeon.gloveSize ? 'heading' : 'body'}>
            {surgeon.gloveSize || 'Not noted yet'}
          </AppText>
        </View>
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
  gloveCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  gloveText: { flex: 1 },
});
