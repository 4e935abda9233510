import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useLocalState } from '../../../services/hooks';
import { ActionRow } from '../../../shared/components/ActionRow';
import { Badge } from '../../../shared/components/Badge';
import { WrappingRow } from '../../../shared/components/WrappingRow';
import { spacing } from '../../../shared/theme';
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
      {procedure.code && (
        <WrappingRow style={styles.badges}>
          <Badge label={procedure.code} />
        </WrappingRow>
      )}
    </ActionRow>
  );
});

const styles = StyleSheet.create({
  badges: { gap: 6, marginTop: spacing.xs },
});
