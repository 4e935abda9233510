import { useNavigation } from '@react-navigation/native';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Share from 'lucide-react-native/icons/share';
import { useRef } from 'react';

import { selectSurgeonsByIds } from '../../../domain/selectors';
import { useCollection } from '../../../services/hooks';
import { DetailScreen } from '../../../shared/layout/DetailScreen';
import { ScreenScrollView } from '../../../shared/layout/ScreenScrollView';
import { ConflictNotice } from '../../history/components/ConflictNotice';
import { LinkedNotes } from '../../journal/components/LinkedNotes';
import { PayabilityButton } from '../../payability/components/PayabilityButton';
import { PhotoStrip } from '../../photos/components/PhotoStrip';
import { RecordGuard } from '../../records/components/RecordGuard';
import { useKeepAwakeWhileFocused } from '../../records/useKeepAwakeWhileFocused';
import { CardFreshness } from '../components/CardFreshness';
import { SectionGrid } from '../components/SectionGrid';
import { SharedCardNotice } from '../components/SharedCardNotice';
import { SurgeonSummaries } from '../components/SurgeonSummaries';
import { useCardHeaderActions } from '../useCardHeaderActions';

function ProcedureCard({ procedure, sectionKey }) {
  const navigation = useNavigation();
  const scrollViewRef = useRef(null);
  const surgeons = selectSurgeonsByIds(useCollection('surgeons'), procedure.surgeonIds);
  const headerActions = useCardHeaderActions(procedure, surgeons);
  const params = { procedureId: procedure.id };
  const soleSurgeonId = surgeons.length === 1 ? surgeons[0].id : null;
  useKeepAwakeWhileFocused();

  return (
    <DetailScreen
      title={procedure.title}
      badges={<PayabilityButton procedure={procedure} />}
      headerActions={headerActions}
      footerActions={[
        { label: 'Share', icon: Share, onPress: () => navigation.navigate('Share', params) },
        {
          label: 'Start setup',
          icon: ListChecks,
          onPress: () => navigation.navigate('Checklist', params),
        },
      ]}
    >
      <ScreenScrollView ref={scrollViewRef}>
        <ConflictNotice collection="procedures" recordId={procedure.id} />
        <CardFreshness procedure={procedure} />
        <SurgeonSummaries surgeons={surgeons} />
        <SharedCardNotice procedure={procedure} surgeons={surgeons} />
        <PhotoStrip procedureId={procedure.id} />
        <SectionGrid
          procedureId={procedure.id}
          highlightedKey={sectionKey}
          scrollViewRef={scrollViewRef}
        />
        <LinkedNotes linkField="procedureId" links={{ ...params, surgeonId: soleSurgeonId }} />
      </ScreenScrollView>
    </DetailScreen>
  );
}

export function ProcedureCardScreen({ route }) {
  const { procedureId, section } = route.params;
  return (
    <RecordGuard collection="procedures" recordId={procedureId}>
      {(procedure) => <ProcedureCard procedure={procedure} sectionKey={section} />}
    </RecordGuard>
  );
}
