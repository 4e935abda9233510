import FunnelX from 'lucide-react-native/icons/funnel-x';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { FilterChip } from './FilterChip';
import { ProcedureRow } from './ProcedureRow';
import { getPayabilityState } from '../../../domain/payability';
import { selectSortedSurgeons } from '../../../domain/selectors';
import { useCollection } from '../../../services/hooks';
import { EmptyState } from '../../../shared/components/EmptyState';
import { GroupedList } from '../../../shared/components/GroupedList';
import { WrappingRow } from '../../../shared/components/WrappingRow';
import { spacing } from '../../../shared/theme';
import { STATE_BADGES } from '../../payability/labels';
import { buildSurgeonOption } from '../../records/recordOptions';

const PAYABILITY_OPTIONS = ['payable', 'notPayable', 'notFound', 'unknown', 'error'].map(
  (state) => ({ id: state, title: STATE_BADGES[state].label }),
);

export function FilteredProcedureList({ procedures }) {
  const [chosenSurgeonId, setSurgeonId] = useState(null);
  const [payability, setPayability] = useState(null);
  const surgeons = useCollection('surgeons');
  const surgeonOptions = useMemo(
    () => selectSortedSurgeons(surgeons).map(buildSurgeonOption),
    [surgeons],
  );
  const surgeonId = surgeons.get(chosenSurgeonId)?.deleted ? null : chosenSurgeonId;
  const items = procedures.filter(
    (procedure) =>
      (surgeonId === null || procedure.surgeonIds.includes(surgeonId)) &&
      (payability === null || getPayabilityState(procedure) === payability),
  );

  function clearFilters() {
    setSurgeonId(null);
    setPayability(null);
  }

  return (
    <>
      <WrappingRow style={styles.filters}>
        <FilterChip
          title="Filter by surgeon"
          anyLabel="All surgeons"
          options={surgeonOptions}
          selectedId={surgeonId}
          onChange={setSurgeonId}
        />
        <FilterChip
          title="Filter by payability"
          anyLabel="Any payability"
          options={PAYABILITY_OPTIONS}
          selectedId={payability}
          onChange={setPayability}
        />
      </WrappingRow>
      {items.length > 0 ? (
        <GroupedList
          groups={[{ key: 'procedures', items }]}
          renderItem={(procedure) => <ProcedureRow procedure={procedure} />}
        />
      ) : (
        <EmptyState
          icon={FunnelX}
          title="No cards match"
          message="None of your cards fits these filters."
          actions={[{ label: 'Clear filters', onPress: clearFilters }]}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
});
