import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import { createThemedStyles, radii } from '../theme';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** The box alone. The element that contains it carries the role and the state. */
export function CheckboxIndicator({ isChecked }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checkedBox]}>
      {isChecked && <Icon icon={Check} color="onAccent" size={18} strokeWidth={2.5} />}
    </View>
  );
}

export function CheckboxRow({ isChecked, onChange, ...props }) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      leading={<CheckboxIndicator isChecked={isChecked} />}
      trailing={null}
      onPress={() => onChange(!isChecked)}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
