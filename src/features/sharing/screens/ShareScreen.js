import { selectProceduresByIds, selectSurgeonsByIds } from '../../../domain/selectors';
import { formatShortSurgeonName } from '../../../domain/surgeonName';
import { useCollection } from '../../../services/hooks';
import { RecordGuard } from '../../records/components/RecordGuard';
import { ShareForm } from '../components/ShareForm';

/** Shares the surgeon `surgeonId` with a choice of their cards, or the one card `procedureId`. */
export function ShareScreen({ route }) {
  const { surgeonId, procedureId } = route.params ?? {};
  const surgeons = useCollection('surgeons');
  const procedures = useCollection('procedures');

  if (surgeonId) {
    return (
      <RecordGuard collection="surgeons" recordId={surgeonId}>
        {(surgeon) => (
          <ShareForm
            title={formatShortSurgeonName(surgeon)}
            surgeons={[surgeon]}
            procedures={selectProceduresByIds(procedures, surgeon.procedureIds)}
            hasProcedureChoice
          />
        )}
      </RecordGuard>
    );
  }
  return (
    <RecordGuard collection="procedures" recordId={procedureId}>
      {(procedure) => (
        <ShareForm
          title={procedure.title}
          surgeons={selectSurgeonsByIds(surgeons, procedure.surgeonIds)}
          procedures={[procedure]}
          hasProcedureChoice={false}
        />
      )}
    </RecordGuard>
  );
}
