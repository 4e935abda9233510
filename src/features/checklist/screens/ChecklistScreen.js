import ListChecks from 'lucide-react-native/icons/list-checks';
import { StyleSheet } from 'react-native';

import { selectSurgeonsByIds } from '../../../domain/selectors';
import { joinDetails } from '../../../domain/text';
import { formatDateTime } from '../../../services/dateFormat';
import { useCollection, useIsCollectionLoaded, useRecord } from '../../../services/hooks';
import { AppText } from '../../../shared/components/AppText';
import { EmptyState } from '../../../shared/components/EmptyState';
import { ProgressBar } from '../../../shared/components/ProgressBar';
import { useNow } from '../../../shared/hooks/useNow';
import { DetailScreen } from '../../../shared/layout/DetailScreen';
import { ScreenScrollView } from '../../../shared/layout/ScreenScrollView';
import { MAX_COMPACT_FONT_SCALE } from '../../../shared/theme';
import { PhotoStrip } from '../../photos/components/PhotoStrip';
import { SurgeonSummaries } from '../../procedures/components/SurgeonSummaries';
import { OtherSurgeonNotice } from '../../records/components/OtherSurgeonNotice';
import { RecordGuard } from '../../records/components/RecordGuard';
import { useKeepAwakeWhileFocused } from '../../records/useKeepAwakeWhileFocused';
import { countProgress } from '../buildChecklist';
import { ChecklistGroup } from '../components/ChecklistGroup';
import { useChecklist } from '../useChecklist';
import { useChecklistActions } from '../useChecklistActions';

function Checklist({ procedure, appointmentId }) {
  const checklist = useChecklist(procedure, appointmentId);
  const { groups, checkedIds, toggleRow } = checklist;
  const progress = countProgress(
    groups.flatMap((group) => group.rows),
    checkedIds,
  );
  const { footerActions, openCard } = useChecklistActions(procedure, { checklist, progress });
  const now = useNow();
  const appointment = useRecord('appointments', checklist.caseId);
  const caseSurgeonId = appointment?.surgeonId;
  const surgeons = selectSurgeonsByIds(
    useCollection('surgeons'),
    caseSurgeonId ? [caseSurgeonId] : procedure.surgeonIds,
  );
  useKeepAwakeWhileFocused();

  if (groups.length === 0) {
    return (
      <DetailScreen title={procedure.title}>
        <EmptyState
          icon={ListChecks}
          title="Nothing to set up yet"
          message="Each line that you write on the card becomes a line to check here."
          actions={[{ label: 'Write the card', onPress: openCard }]}
        />
      </DetailScreen>
    );
  }

  const progressRow = (
    <>
      <ProgressBar label="Setup progress" {...progress} style={styles.progressBar} />
      <AppText
        variant="rowTitle"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
      >{`${progress.value} of ${progress.maximum}`}</AppText>
    </>
  );
  return (
    <DetailScreen
      title={procedure.title}
      subtitle={
        appointment &&
        joinDetails(`Case ${formatDateTime(appointment.startAt, now)}`, appointment.location)
      }
      badges={progressRow}
      hasWideBackButton
      footerActions={footerActions}
    >
      <ScreenScrollView>
        <OtherSurgeonNotice surgeonId={caseSurgeonId} procedureId={procedure.id} />
        <SurgeonSummaries surgeons={surgeons} />
        <PhotoStrip procedureId={procedure.id} isReadOnly />
        {groups.map((group) => (
          <ChecklistGroup
            key={group.key}
            group={group}
            checkedIds={checkedIds}
            onToggle={toggleRow}
          />
        ))}
      </ScreenScrollView>
    </DetailScreen>
  );
}

export function ChecklistScreen({ route }) {
  const { procedureId, appointmentId } = route.params;
  // The checklist chooses its case from the appointments when it opens.
  const areAppointmentsLoaded = useIsCollectionLoaded('appointments');
  return (
    <RecordGuard collection="procedures" recordId={procedureId}>
      {(procedure) =>
        areAppointmentsLoaded && <Checklist procedure={procedure} appointmentId={appointmentId} />
      }
    </RecordGuard>
  );
}

const styles = StyleSheet.create({
  progressBar: { flex: 1 },
});
