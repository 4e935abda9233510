import { Text } from 'react-native';

import { createThemedStyles } from '../../../shared/theme';
import { splitByMatches } from '../highlighting';

/** Renders `text` with the matches of `query` marked. Use it inside a text element. */
export function HighlightedText({ text, query }) {
  const styles = useStyles();
  return splitByMatches(text, query).map((segment, segmentIndex) => (
    <Text key={segmentIndex} style={segment.isMatch && styles.match}>
      {segment.text}
    </Text>
  ));
}

const useStyles = createThemedStyles((colors) => ({
  match: {
    borderRadius: 3,
    backgroundColor: colors.highlight,
    color: colors.text,
    fontWeight: '700',
  },
}));
