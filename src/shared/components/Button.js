import { ActivityIndicator, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `variant` is "filled", "tinted" or "text"; `tone` names a tone of the theme. */
export function Button({
  label,
  icon,
  variant = 'filled',
  tone = 'accent',
  isLoading = false,
  isDisabled = false,
  maxFontSizeMultiplier,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const backgroundColor = { filled: colors[tone], tinted: colors[`${tone}Tint`] }[variant];
  const color = variant === 'filled' ? 'onAccent' : tone;
  const isText = variant === 'text';

  return (
    <Touchable
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[styles.button, isText && styles.textButton, { backgroundColor }, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {!isLoading && icon && <Icon icon={icon} color={color} size={isText ? 16 : 20} />}
      <AppText
        variant={isText ? 'secondaryStrong' : 'rowTitle'}
        color={color}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  textButton: { minHeight: MIN_TOUCH_SIZE, gap: spacing.xs, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1, textAlign: 'center' },
});
