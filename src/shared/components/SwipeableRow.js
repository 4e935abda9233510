import { useRef, useState } from 'react';
import { View } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { createThemedStyles, MAX_COMPACT_FONT_SCALE, spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const ACTION_WIDTH = 76;

/** A ListRow that reveals `actions` when swiped to the left. */
export function SwipeableRow({ actions, onPress, ...props }) {
  const { colors } = useTheme();
  const styles = useStyles();
  const swipeableRef = useRef(null);
  const isOpenRef = useRef(false);
  // Most rows are never swiped, so their actions are not mounted until then.
  const [wasSwiped, setWasSwiped] = useState(false);

  function handleSwipeStart() {
    isOpenRef.current = true;
    setWasSwiped(true);
  }

  // In a browser, the mouse release that ends a swipe also presses the row.
  function handlePress() {
    if (!isOpenRef.current) onPress();
  }

  function handleAction(action) {
    swipeableRef.current.close();
    action.onPress();
  }

  // Screen readers and keyboards reach the actions through the row's accessibility actions and menu.
  const renderActions = () => (
    <View aria-hidden style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
      {wasSwiped &&
        actions.map((action) => (
          <Touchable
            key={action.label}
            tabIndex={-1}
            onPress={() => handleAction(action)}
            style={[styles.action, { backgroundColor: colors[action.tone ?? 'accent'] }]}
          >
            <Icon icon={action.icon} color="onAccent" />
            <AppText
              variant="caption"
              color="onAccent"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              {action.label}
            </AppText>
          </Touchable>
        ))}
    </View>
  );

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={handleSwipeStart}
      onSwipeableClose={() => (isOpenRef.current = false)}
      childrenContainerStyle={styles.content}
    >
      <ListRow onPress={handlePress} {...props} />
    </ReanimatedSwipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { backgroundColor: colors.surface },
  actions: { flexDirection: 'row' },
  action: { width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
}));
