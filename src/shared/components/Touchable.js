import { Pressable } from 'react-native';

import { createThemedStyles } from '../theme';

const TOGGLE_ROLES = ['checkbox', 'radio', 'tab'];

/** The base of everything that can be pressed: a button with pressed, hover and disabled states. */
export function Touchable({ role = 'button', isDisabled = false, onPress, style, ...props }) {
  const styles = useStyles();

  // React Native Web activates only buttons with the space bar.
  function handleKeyDown(event) {
    if (event.key !== ' ' || isDisabled || !TOGGLE_ROLES.includes(role)) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={() => onPress()}
      onKeyDown={handleKeyDown}
      style={({ pressed, hovered }) => [
        style,
        hovered && styles.hovered,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  hovered: { backgroundImage: `linear-gradient(${colors.hoverOverlay}, ${colors.hoverOverlay})` },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
}));
