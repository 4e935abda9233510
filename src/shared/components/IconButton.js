import { createThemedStyles, MIN_TOUCH_SIZE, radii } from '../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, isPlain = false, style, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, !isPlain && styles.tinted, style]}
      {...props}
    >
      <Icon icon={icon} color={isPlain ? 'textSecondary' : 'accent'} size={isPlain ? 20 : 22} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  tinted: { backgroundColor: colors.accentTint },
}));
