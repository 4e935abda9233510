import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { createContext, useContext } from 'react';
import { View } from 'react-native';

import { useDialog } from '../dialogs/useDialog';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { createThemedStyles, spacing } from '../theme';
import { IconButton } from './IconButton';
import { ListRow } from './ListRow';
import { SwipeableRow } from './SwipeableRow';

/** The ids that the portal's detail pane shows. */
export const SelectedIdsContext = createContext([]);

/**
 * A ListRow for the item `itemId`, with `actions`, each `{ label, icon, tone, onPress }`. A phone
 * offers them by swipe, long press and accessibility action; the wide portal by a menu button.
 */
export function ActionRow({ itemId, actions, ...props }) {
  const styles = useStyles();
  const dialog = useDialog();
  const isWideLayout = useIsWideLayout();
  const isSelected = useContext(SelectedIdsContext).includes(itemId);
  const showMenu = () => dialog.showMenu({ title: props.title, actions });

  if (isWideLayout) {
    return (
      <View style={[styles.container, isSelected && styles.selected]}>
        <ListRow
          aria-current={isSelected}
          trailing={null}
          {...props}
          style={[styles.row, props.style]}
        />
        <IconButton
          isPlain
          icon={Ellipsis}
          label={`Actions for ${props.title}`}
          onPress={showMenu}
          style={styles.menuButton}
        />
      </View>
    );
  }

  return (
    <SwipeableRow
      // The list recycles rows, and another item must not inherit an open swipe.
      key={itemId}
      actions={actions}
      onLongPress={showMenu}
      accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
      onAccessibilityAction={({ nativeEvent }) =>
        actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { justifyContent: 'center' },
  selected: { backgroundColor: colors.hoverOverlay, boxShadow: `inset 4px 0 0 ${colors.accent}` },
  row: { paddingRight: 52 },
  menuButton: { position: 'absolute', right: spacing.xs },
}));
