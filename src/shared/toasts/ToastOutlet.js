import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { GradientSurface } from '../components/GradientSurface';
import { radii, spacing } from '../theme';
import { CurrentToastContext, useToast } from './ToastProvider';

/** Draws the current toast `bottomOffset` above the safe area. The screen in front renders it. */
export function ToastOutlet({ bottomOffset }) {
  const toast = useContext(CurrentToastContext);
  const showToast = useToast();
  const insets = useSafeAreaInsets();

  function handleAction() {
    showToast(null);
    toast.action.onPress();
  }

  return (
    <View role="status" style={[styles.container, { bottom: insets.bottom + bottomOffset }]}>
      {toast && (
        <GradientSurface style={styles.toast}>
          <AppText variant="secondary" style={styles.message}>
            {toast.message}
          </AppText>
          {toast.action && (
            <Button variant="text" label={toast.action.label} onPress={handleAction} />
          )}
        </GradientSurface>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 440,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
  },
  message: { flex: 1, padding: spacing.sm },
});
