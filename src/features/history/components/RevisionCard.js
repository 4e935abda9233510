import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { View } from 'react-native';

import { COLLECTIONS } from '../../../domain/collections';
import { joinDetails } from '../../../domain/text';
import { formatTime } from '../../../services/dateFormat';
import { AppText } from '../../../shared/components/AppText';
import { ListRow } from '../../../shared/components/ListRow';
import { TextButtonRow } from '../../../shared/components/TextButtonRow';
import { createThemedStyles, radii, spacing } from '../../../shared/theme';
import { listChangedLines } from '../revisionSelectors';
import { useReplaceText } from '../useReplaceText';

export function RevisionCard({ revision, isCurrentText }) {
  const styles = useStyles();
  const replaceText = useReplaceText();
  const { recordCollection, field, text, nextText, createdAt, reason } = revision;
  const restoreAction = {
    label: 'Restore earlier text',
    icon: RotateCcw,
    onPress: () => replaceText(revision, text),
  };

  return (
    <ListRow
      title={COLLECTIONS[recordCollection].textFields[field].label}
      subtitle={joinDetails(
        formatTime(createdAt),
        reason === 'conflict' && 'changed on two devices',
      )}
    >
      <View style={styles.lines}>
        {listChangedLines(text, nextText).map((line, lineIndex) => (
          <AppText
            key={lineIndex}
            color={line.isAdded ? 'success' : 'danger'}
            style={[styles.line, line.isAdded && styles.addedLine]}
          >
            {`${line.isAdded ? '+' : '−'} ${line.text}`}
          </AppText>
        ))}
      </View>
      <TextButtonRow actions={isCurrentText ? [] : [restoreAction]} />
    </ListRow>
  );
}

const useStyles = createThemedStyles((colors) => ({
  lines: {
    marginTop: spacing.sm,
    marginBottom: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.small,
  },
  line: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.dangerTint,
  },
  addedLine: { backgroundColor: colors.successTint },
}));
