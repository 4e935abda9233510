import { useNavigation } from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';

export function useImportAction() {
  const navigation = useNavigation();
  return {
    label: 'Import my notes',
    icon: FileInput,
    onPress: () => navigation.navigate('Import'),
  };
}
