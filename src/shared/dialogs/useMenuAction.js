import Ellipsis from 'lucide-react-native/icons/ellipsis';

import { useDialog } from './useDialog';

/** Returns the header action that opens a menu of `actions`. */
export function useMenuAction(title, actions) {
  const { showMenu } = useDialog();
  return { label: 'More actions', icon: Ellipsis, onPress: () => showMenu({ title, actions }) };
}
