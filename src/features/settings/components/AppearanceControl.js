import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useStore } from 'zustand';

import { useServices } from '../../../services/hooks';
import { SegmentedControl } from '../../../shared/components/SegmentedControl';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', icon: SunMoon },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

export function AppearanceControl() {
  const { preferences } = useServices();
  const appearance = useStore(preferences.state, (state) => state.appearance);
  return (
    <SegmentedControl
      label="Appearance"
      options={APPEARANCE_OPTIONS}
      value={appearance}
      onChange={(value) => preferences.setPreference('appearance', value)}
    />
  );
}
