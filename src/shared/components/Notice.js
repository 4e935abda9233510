import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { radii, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { TextButtonRow } from './TextButtonRow';

/** An inline message. Each of `actions` is `{ label, onPress }`. */
export function Notice({ title, message, icon = Info, tone = 'info', actions = [], style }) {
  const { colors } = useTheme();
  useAnnouncement(tone === 'danger' && [title, message].join(' '));
  return (
    <View style={[styles.notice, { backgroundColor: colors[`${tone}Tint`] }, style]}>
      <Icon icon={icon} color={tone} />
      <View style={styles.content}>
        <AppText role={tone === 'danger' ? 'alert' : undefined} variant="secondary" color={tone}>
          {Boolean(title) && (
            <AppText variant="secondaryStrong" color={tone}>{`${title} `}</AppText>
          )}
          {message}
        </AppText>
        <TextButtonRow actions={actions} tone={tone} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
  },
  content: { flex: 1 },
});
