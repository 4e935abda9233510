import FileArchive from 'lucide-react-native/icons/file-archive';
import FileText from 'lucide-react-native/icons/file-text';

import { useLocalState } from '../../../services/hooks';
import { selectHasAllData } from '../../../services/store/stateSelectors';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { RowGroup } from '../../../shared/components/RowGroup';
import { PlainScreen } from '../../../shared/layout/PlainScreen';
import { ScreenScrollView } from '../../../shared/layout/ScreenScrollView';
import { ProgressCard } from '../../records/components/ProgressCard';
import { useExport } from '../useExport';

export function ExportScreen() {
  const hasAllData = useLocalState(selectHasAllData);
  const { isExporting, progress, exportJson, exportArchive } = useExport();

  return (
    <PlainScreen title="Export all data">
      <ScreenScrollView>
        {!hasAllData && (
          <Notice
            tone="warning"
            title="This device hasn’t downloaded everything yet."
            message="An export now has only what is here."
          />
        )}
        <RowGroup>
          <ListRow
            icon={FileArchive}
            title="Everything, with photos"
            subtitle="A ZIP file"
            isDisabled={isExporting}
            onPress={exportArchive}
          />
          <ListRow
            icon={FileText}
            title="Text only"
            subtitle="A JSON file. Works without signal."
            isDisabled={isExporting}
            onPress={exportJson}
          />
        </RowGroup>
        {progress && <ProgressCard label="Adding photos" {...progress} />}
        <Notice message="Both have your surgeons, cards, schedule, journal and history, including edits that haven’t synced. Import either one to restore it, in this account or another." />
      </ScreenScrollView>
    </PlainScreen>
  );
}
