import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/history';

export function useHistoryAction(collection, recordId) {
  const navigation = useNavigation();
  return {
    label: 'History',
    icon: History,
    onPress: () => navigation.navigate('History', { collection, recordId }),
  };
}
