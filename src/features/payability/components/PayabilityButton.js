import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../services/hooks';
import { Badge } from '../../../shared/components/Badge';
import { Touchable } from '../../../shared/components/Touchable';
import { MIN_TOUCH_SIZE, radii, spacing } from '../../../shared/theme';
import { usePayabilityCheck, usePayabilityState } from '../usePayabilityCheck';
import { PayabilityBadges } from './PayabilityBadges';

/** The badges in a card's header. They open the Payability screen, and retry a missing check. */
export function PayabilityButton({ procedure }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const state = usePayabilityState(procedure);
  const checkPayability = usePayabilityCheck();

  function handlePress() {
    if (isOnline && (state === 'error' || state === 'unknown')) checkPayability(procedure.id);
    navigation.navigate('Payability', { procedureId: procedure.id });
  }

  return (
    <Touchable onPress={handlePress} style={styles.button}>
      {procedure.code === null ? (
        <Badge icon={Plus} label="Add a code" />
      ) : (
        <PayabilityBadges procedure={procedure} showsDate />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    marginVertical: -spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
});
