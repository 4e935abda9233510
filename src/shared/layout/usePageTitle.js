import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Sets the title that the browser shows for the current screen. */
export function usePageTitle(title) {
  const navigation = useNavigation();
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);
}
