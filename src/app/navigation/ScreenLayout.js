import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { Modal, View } from 'react-native';

import { getRouteDefinition } from './routes';
import { ScreenSurface } from './ScreenSurface';
import { IsDialogOpenContext } from '../../shared/dialogs/DialogProvider';
import { useIsWideLayout } from '../../shared/hooks/useIsWideLayout';
import { createThemedStyles, radii, spacing } from '../../shared/theme';
import { ToastOutlet } from '../../shared/toasts/ToastOutlet';

// The portal's stack grows with the browser's history, so only its top screens stay mounted.
const MAX_MOUNTED_SCREEN_COUNT = 4;
const TOAST_OFFSET_ABOVE_FOOTER = 88;
const TOAST_OFFSET_ABOVE_ADD_BUTTON = 152;

/** Returns whether the native stack shows the screen of `navigation`, as it does under a back swipe. */
function useIsPresented(navigation) {
  const [isPresented, setIsPresented] = useState(false);
  useEffect(
    () => navigation.addListener('transitionStart', ({ data }) => setIsPresented(!data.closing)),
    [navigation],
  );
  return isPresented;
}

/** Wraps every stack screen: adds the toast, and the dialog frame on the wide portal. */
export function ScreenLayout({ route, navigation, options, children }) {
  const styles = useStyles();
  const isFocused = useIsFocused();
  const isWideLayout = useIsWideLayout();
  // Changing the frame on a resize would remount the screen.
  const [wasOpenedWide] = useState(isWideLayout);
  const isPresented = useIsPresented(navigation);
  const isCoveredByDialog = useContext(IsDialogOpenContext);
  const coveringScreenCount = useNavigationState(({ routes }) => {
    const laterRoutes = routes.slice(routes.findIndex(({ key }) => key === route.key) + 1);
    return laterRoutes.filter(({ name }) => !(isWideLayout && getRouteDefinition(name)?.isDialog))
      .length;
  });
  if (isWideLayout && coveringScreenCount >= MAX_MOUNTED_SCREEN_COUNT) return null;

  const { isDialog, isFullScreen } = getRouteDefinition(route.name) ?? {};
  const hasAddButton = route.name === 'Tabs' && !isWideLayout;
  const toast = isFocused && (
    <ToastOutlet
      bottomOffset={hasAddButton ? TOAST_OFFSET_ABOVE_ADD_BUTTON : TOAST_OFFSET_ABOVE_FOOTER}
    />
  );

  if (wasOpenedWide && isDialog) {
    return (
      <Modal
        transparent
        visible={isFocused}
        aria-label={options.title}
        aria-hidden={isCoveredByDialog}
        onRequestClose={navigation.goBack}
      >
        <View style={styles.overlay}>
          <View style={isFullScreen ? styles.screen : styles.dialog}>{children}</View>
          {toast}
        </View>
      </Modal>
    );
  }

  return (
    <ScreenSurface isCovered={coveringScreenCount > 0 && !isPresented}>
      {children}
      {toast}
    </ScreenSurface>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1 },
  overlay: { flex: 1, justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 640,
    minHeight: 420,
    marginVertical: spacing.xxl,
    overflow: 'hidden',
    borderRadius: radii.sheet,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
}));
