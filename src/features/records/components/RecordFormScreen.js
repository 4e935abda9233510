import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { StyleSheet } from 'react-native';

import { Notice } from '../../../shared/components/Notice';
import { PlainScreen } from '../../../shared/layout/PlainScreen';
import { ScreenScrollView } from '../../../shared/layout/ScreenScrollView';
import { spacing } from '../../../shared/theme';

/** Lays out the fields of a `form` from useRecordForm above Cancel and Save. */
export function RecordFormScreen({ title, form, children }) {
  const navigation = useNavigation();
  const footerActions = [
    { label: 'Cancel', onPress: navigation.goBack },
    { label: 'Save', icon: Check, onPress: form.submit },
  ];
  return (
    <PlainScreen title={title} hasCloseButton footerActions={footerActions}>
      <ScreenScrollView contentStyle={styles.fields}>
        {form.hasRestoredDraft && (
          <Notice message="Your unsaved changes from last time are back." />
        )}
        {children}
      </ScreenScrollView>
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingHorizontal: spacing.xl },
});
