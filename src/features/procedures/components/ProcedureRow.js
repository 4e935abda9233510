import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { memo } from 'react';

import { useLocalState } from '../../../services/hooks';
import { ActionRow } from '../../../shared/components/ActionRow';
import { PayabilityBadges } from '../../payability/components/PayabilityBadges';
import { formatLinkedSurgeonNames } from '../../records/recordOptions';
import { useOpenRecord } from '../../records/useOpenRecord';
import { useProcedureActions } from '../useProcedureActions';

export const ProcedureRow = memo(function ProcedureRow({ procedure }) {
  const openRecord = useOpenRecord();
  const actions = useProcedureActions(procedure);
  const surgeonNames = useLocalState((state) =>
    formatLinkedSurgeonNames(procedure, state.records.surgeons),
  );

  return (
    <ActionRow
      itemId={procedure.id}
      icon={ClipboardList}
      title={procedure.title}
      subtitle={surgeonNames || 'No surgeon linked'}
      actions={actions}
      onPress={() => openRecord('procedures', procedure.id)}
    >
      <PayabilityBadges procedure={procedure} />
    </ActionRow>
  );
});
