import Mail from 'lucide-react-native/icons/mail';
import { z } from 'zod/v3';

import { MAX_TITLE_LENGTH } from '../../../domain/limits';
import { createTextSchema } from '../../../domain/schemas';
import { useSession } from '../../../services/hooks';
import { UNSENT_DISPLAY_NAME } from '../../../services/store/storageLayout';
import { FormTextField } from '../../../shared/components/FormTextField';
import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { RecordFormScreen } from '../../records/components/RecordFormScreen';
import { useRecordForm } from '../../records/useRecordForm';
import { useDisplayName } from '../displayName';

const profileSchema = z.object({ displayName: createTextSchema(MAX_TITLE_LENGTH) });

export function ProfileScreen({ navigation }) {
  const { account, store } = useSession();
  const displayName = useDisplayName();

  function saveProfile({ values }) {
    store.setDeviceValue(UNSENT_DISPLAY_NAME, values.displayName);
    navigation.goBack();
  }

  const form = useRecordForm({
    formId: 'profile',
    schema: profileSchema,
    initialValues: { displayName },
    onSave: saveProfile,
  });
  return (
    <RecordFormScreen title="Your account" form={form}>
      <FormTextField
        form={form}
        name="displayName"
        label="Display name"
        autoCapitalize="words"
        autoComplete="name"
      />
      <RowGroup>
        <ListRow icon={Mail} title={account.email} subtitle="Sign-in codes go to this address." />
      </RowGroup>
    </RecordFormScreen>
  );
}
