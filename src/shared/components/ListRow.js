import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/**
 * A row with an `icon` tile or other `leading` element, text, and `children` under the text. With
 * `onPress` it ends in a chevron, unless `trailing` is given (null for nothing).
 */
export function ListRow({
  title,
  titleDetail,
  subtitle,
  icon,
  tone = 'accent',
  leading = icon && <IconTile icon={icon} tone={tone} />,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="textSecondary" size={18} />,
  children,
  style,
  ...props
}) {
  const Container = onPress ? Touchable : View;
  return (
    <Container onPress={onPress} style={[styles.row, style]} {...props}>
      {leading}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText
            variant="rowTitle"
            color={tone === 'danger' ? 'danger' : 'text'}
            style={styles.text}
          >
            {title}
          </AppText>
          {titleDetail && (
            <AppText variant="secondary" color="textSecondary">
              {titleDetail}
            </AppText>
          )}
        </View>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    // The enclosing card clips its content, so the portal's focus ring is drawn inside the row.
    outlineOffset: -4,
  },
  text: { flex: 1 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
