import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';

import { IconButton } from '../../../shared/components/IconButton';

export function SettingsButton() {
  const navigation = useNavigation();
  return (
    <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
  );
}
