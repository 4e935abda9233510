import { NavigationContainerRefContext, StackActions } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import Settings from 'lucide-react-native/icons/settings';
import { memo, useContext } from 'react';
import { View } from 'react-native';

import { TABS } from './routes';
import { useSyncStatus } from '../../features/sync-status/useSyncStatus';
import { useProfile } from '../../services/hooks';
import { AppText } from '../../shared/components/AppText';
import { GradientSurface } from '../../shared/components/GradientSurface';
import { Icon } from '../../shared/components/Icon';
import { Logo } from '../../shared/components/Logo';
import { Touchable } from '../../shared/components/Touchable';
import { useKeyboardShortcut } from '../../shared/hooks/useKeyboardShortcut';
import { createThemedStyles, radii, spacing } from '../../shared/theme';

/** Pushing, even for a tab, keeps the stack synchronized with the browser's history. */
function usePushRoute() {
  const rootNavigation = useContext(NavigationContainerRefContext);
  return function pushRoute(routeName, params) {
    if (rootNavigation.getCurrentRoute().name === (params?.screen ?? routeName)) return;
    rootNavigation.dispatch(StackActions.push(routeName, params));
  };
}

function SidebarItem({ label, icon, routeName, params, isActive = false, variant = 'rowTitle' }) {
  const styles = useStyles();
  const pushRoute = usePushRoute();

  return (
    <Touchable
      aria-current={isActive && 'page'}
      onPress={() => pushRoute(routeName, params)}
      style={[styles.item, isActive && styles.activeItem]}
    >
      <Icon icon={icon} />
      <AppText variant={variant} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

function SyncStatusItem() {
  const { title, icon } = useSyncStatus();
  return <SidebarItem label={title} icon={icon} routeName="SyncStatus" variant="secondary" />;
}

export const Sidebar = memo(function Sidebar({ activeSection }) {
  const styles = useStyles();
  const pushRoute = usePushRoute();
  const hasOrganization = Boolean(useProfile()?.orgId);
  useKeyboardShortcut('/', () => {
    if (activeSection !== 'Search') pushRoute('Tabs', { screen: 'Search' });
  });

  return (
    <GradientSurface role="navigation" style={styles.sidebar}>
      <View style={styles.brand}>
        <Logo size={36} />
        <AppText variant="heading">Scrubfolio</AppText>
      </View>
      {TABS.map(({ name, icon }) => (
        <SidebarItem
          key={name}
          label={name}
          icon={icon}
          routeName="Tabs"
          params={{ screen: name }}
          isActive={name === activeSection}
        />
      ))}
      <View style={styles.spacer} />
      {hasOrganization && (
        <SidebarItem
          label="Organization"
          icon={Building2}
          routeName="Organization"
          isActive={activeSection === 'Organization'}
        />
      )}
      <SidebarItem
        label="Settings"
        icon={Settings}
        routeName="Settings"
        isActive={activeSection === 'Settings'}
      />
      <SyncStatusItem />
    </GradientSurface>
  );
});

const useStyles = createThemedStyles((colors) => ({
  sidebar: { width: 232, gap: spacing.xs, padding: spacing.md, paddingVertical: spacing.xxl },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.xl,
    paddingHorizontal: spacing.md,
  },
  item: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
  },
  activeItem: { backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
  spacer: { flex: 1 },
}));
