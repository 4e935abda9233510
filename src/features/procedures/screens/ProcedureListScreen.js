import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Plus from 'lucide-react-native/icons/plus';

import { selectSortedProcedures } from '../../../domain/selectors';
import { useCollection } from '../../../services/hooks';
import { TabScreen } from '../../../shared/layout/TabScreen';
import { CollectionEmptyState } from '../../records/components/CollectionEmptyState';
import { useCountSubtitle } from '../../records/useCountSubtitle';
import { useImportAction } from '../../records/useImportAction';
import { FilteredProcedureList } from '../components/FilteredProcedureList';

export function ProcedureListScreen() {
  const navigation = useNavigation();
  const procedures = selectSortedProcedures(useCollection('procedures'));
  const subtitle = useCountSubtitle('procedures', procedures.length);
  const addAction = {
    label: 'Add procedure',
    icon: Plus,
    onPress: () => navigation.navigate('ProcedureEdit'),
  };
  const importAction = useImportAction();
  const isEmpty = procedures.length === 0;

  return (
    <TabScreen title="Procedures" subtitle={subtitle} addAction={isEmpty ? null : addAction}>
      {isEmpty ? (
        <CollectionEmptyState
          collection="procedures"
          icon={ClipboardList}
          title="Write your first card"
          message="Positioning, instruments, sutures and photos of the setup, ready before the case."
          actions={[addAction, importAction]}
        />
      ) : (
        <FilteredProcedureList procedures={procedures} />
      )}
    </TabScreen>
  );
}
