import Pencil from 'lucide-react-native/icons/pencil';
import { memo, useRef } from 'react';
import { Platform, View } from 'react-native';

import { COLLECTIONS } from '../../../domain/collections';
import { AppText } from '../../../shared/components/AppText';
import { AppTextInput } from '../../../shared/components/AppTextInput';
import { Badge } from '../../../shared/components/Badge';
import { Button } from '../../../shared/components/Button';
import { Card } from '../../../shared/components/Card';
import { FieldError } from '../../../shared/components/FieldError';
import { IconButton } from '../../../shared/components/IconButton';
import { IconTile } from '../../../shared/components/IconTile';
import { createThemedStyles, MAX_COMPACT_FONT_SCALE, spacing } from '../../../shared/theme';
import { useAutosavedField } from '../useAutosavedField';

/** A card that shows one text field of a record and edits it in place. */
export const EditableTextCard = memo(function EditableTextCard({
  collection,
  recordId,
  field,
  icon,
  placeholder,
  isHighlighted = false,
}) {
  const styles = useStyles();
  const inputRef = useRef(null);
  const { label } = COLLECTIONS[collection].textFields[field];
  const { inputProps, isFocused, isSaved, error } = useAutosavedField({
    collection,
    recordId,
    field,
  });

  function startEditing() {
    inputRef.current.focus();
    // A browser puts the caret at the start of a textarea that gains focus without a click.
    const endIndex = inputProps.value.length;
    if (Platform.OS === 'web') inputRef.current.setSelectionRange(endIndex, endIndex);
  }

  function finishEditing() {
    inputRef.current.blur();
    inputProps.onBlur();
  }

  return (
    <Card
      style={[
        styles.card,
        isHighlighted && styles.highlighted,
        isFocused && styles.focused,
        error && styles.invalid,
      ]}
    >
      <View style={styles.header}>
        <IconTile icon={icon} size={32} />
        <AppText
          role="heading"
          aria-level={2}
          variant="rowTitle"
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        {isSaved && <Badge label="Saved" tone="success" />}
        {error && <Badge label="Too long" tone="danger" />}
        {isFocused ? (
          <Button
            variant="text"
            label="Done"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            tabIndex={-1}
            onPress={finishEditing}
            style={styles.action}
          />
        ) : (
          <IconButton
            isPlain
            icon={Pencil}
            label={`Edit ${label}`}
            tabIndex={-1}
            onPress={startEditing}
            style={styles.action}
          />
        )}
      </View>
      <AppTextInput
        ref={inputRef}
        multiline
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholder={placeholder}
        // Lets a scroll that starts on the text take over, so that it does not open the keyboard.
        rejectResponderTermination={false}
        style={[styles.input, inputProps.value === '' && styles.emptyInput]}
        {...inputProps}
      />
      <FieldError message={error} />
    </Card>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    flexGrow: 1,
    gap: 0,
    padding: 14,
    paddingBottom: spacing.sm,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  highlighted: { borderColor: colors.highlight },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flex: 1 },
  action: { marginVertical: -6, marginRight: -spacing.sm },
  input: { flexGrow: 1, minHeight: 44, paddingVertical: spacing.sm },
  // A placeholder must not be mistaken for the card's content.
  emptyInput: { fontStyle: 'italic' },
}));
