import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useRef } from 'react';

import { selectSurgeonsByIds } from '../../../domain/selectors';
import { useCollection } from '../../../services/hooks';
import { Badge } from '../../../shared/components/Badge';
import { DetailScreen } from '../../../shared/layout/DetailScreen';
import { ScreenScrollView } from '../../../shared/layout/ScreenScrollView';
import { LinkedNotes } from '../../journal/components/LinkedNotes';
import { RecordGuard } from '../../records/components/RecordGuard';
import { useKeepAwakeWhileFocused } from '../../records/useKeepAwakeWhileFocused';
import { SectionGrid } from '../components/SectionGrid';
import { SharedCardNotice } from '../components/SharedCardNotice';
import { SurgeonSummaries } from '../components/SurgeonSummaries';
import { useCardMenu } from '../useCardMenu';

function ProcedureCard({ procedure, sectionKey }) {
  const scrollViewRef = useRef(null);
  const surgeons = selectSurgeonsByIds(useCollection('surgeons'), procedure.surgeonIds);
  const showCardMenu = useCardMenu(procedure, surgeons);
  useKeepAwakeWhileFocused();

  return (
    <DetailScreen
      title={procedure.title}
      badges={procedure.code && <Badge label={procedure.code} />}
      headerActions={[{ label: 'More actions', icon: Ellipsis, onPress: showCardMenu }]}
    >
      <ScreenScrollView ref={scrollViewRef}>
        <SurgeonSummaries surgeons={surgeons} />
        <SharedCardNotice procedure={procedure} surgeons={surgeons} />
        <SectionGrid
          procedureId={procedure.id}
          highlightedKey={sectionKey}
          scrollViewRef={scrollViewRef}
        />
        <LinkedNotes linkField="procedureId" links={{ procedureId: procedure.id }} />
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
