import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';

import { formatSurgeonName, getSurgeonInitials } from '../../../domain/surgeonName';
import { joinDetails } from '../../../domain/text';
import { Avatar } from '../../../shared/components/Avatar';
import { useMenuAction } from '../../../shared/dialogs/useMenuAction';
import { DetailScreen } from '../../../shared/layout/DetailScreen';
import { ScreenScrollView } from '../../../shared/layout/ScreenScrollView';
import { ConflictNotice } from '../../history/components/ConflictNotice';
import { useHistoryAction } from '../../history/useHistoryAction';
import { LinkedNotes } from '../../journal/components/LinkedNotes';
import { RecordGuard } from '../../records/components/RecordGuard';
import { ContactCard } from '../components/ContactCard';
import { LinkedProcedures } from '../components/LinkedProcedures';
import { PreferencesSection } from '../components/PreferencesSection';
import { useSurgeonActions } from '../useSurgeonActions';

function SurgeonDetail({ surgeon }) {
  const navigation = useNavigation();
  const actions = useSurgeonActions(surgeon);
  const historyAction = useHistoryAction('surgeons', surgeon.id);
  const title = formatSurgeonName(surgeon);
  const params = { surgeonId: surgeon.id };
  const openForm = () => navigation.navigate('SurgeonEdit', params);
  const menuAction = useMenuAction(title, actions);

  return (
    <DetailScreen
      title={title}
      subtitle={joinDetails(surgeon.specialty, surgeon.hospital)}
      leading={<Avatar initials={getSurgeonInitials(surgeon)} size={64} isFilled />}
      headerActions={[historyAction, menuAction]}
      footerActions={[
        { label: 'Edit', icon: Pencil, onPress: openForm },
        { label: 'Share', icon: Share, onPress: () => navigation.navigate('Share', params) },
      ]}
    >
      <ScreenScrollView>
        <ConflictNotice collection="surgeons" recordId={surgeon.id} />
        <ContactCard surgeon={surgeon} />
        <PreferencesSection surgeon={surgeon} onEdit={openForm} />
        <LinkedProcedures surgeon={surgeon} />
        <LinkedNotes linkField="surgeonId" links={params} />
      </ScreenScrollView>
    </DetailScreen>
  );
}

export function SurgeonDetailScreen({ route }) {
  return (
    <RecordGuard collection="surgeons" recordId={route.params.surgeonId}>
      {(surgeon) => <SurgeonDetail surgeon={surgeon} />}
    </RecordGuard>
  );
}
