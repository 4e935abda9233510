import { Platform, TextInput } from 'react-native';

import { createThemedStyles, typography, useTheme } from '../theme';

/** A borderless input. Autocorrect is off, because it rewrites drug and instrument names. */
export function AppTextInput({ style, multiline, ...props }) {
  const { colors, colorScheme } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      autoCorrect={false}
      spellCheck={false}
      autoComplete="off"
      keyboardAppearance={colorScheme}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.accent}
      multiline={multiline}
      scrollEnabled={multiline ? false : undefined}
      style={[styles.input, multiline && styles.multilineInput, style]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The enclosing field shows focus with its border.
  input: {
    padding: 0,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    ...typography.body,
    textAlignVertical: 'top',
    // A textarea does not grow with its text by default, as a native input does.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
}));
