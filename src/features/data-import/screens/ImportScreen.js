import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useCallback, useState } from 'react';

import { pickDocument } from '../../../services/device/documentPicker';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { RowGroup } from '../../../shared/components/RowGroup';
import { PlainScreen } from '../../../shared/layout/PlainScreen';
import { ScreenScrollView } from '../../../shared/layout/ScreenScrollView';
import { useTask } from '../../records/useTask';
import { planBackupImport } from '../backup/planBackupImport';
import { ImportPreview } from '../components/ImportPreview';
import { SpreadsheetPreview } from '../components/SpreadsheetPreview';
import { readImportFile } from '../readImportFile';
import { shareTemplate } from '../shareTemplate';

function BackupPreview({ backup, onCancel }) {
  const planImport = useCallback((context) => planBackupImport(backup, context), [backup]);
  return <ImportPreview planImport={planImport} onCancel={onCancel} />;
}

export function ImportScreen({ navigation }) {
  const { isRunning, runTask } = useTask('Couldn’t open the file');
  const [{ sheets, backup, failure }, setContent] = useState({});
  const clearContent = () => setContent({});

  async function chooseFile() {
    const file = await pickDocument();
    if (file) {
      setContent(
        await readImportFile(file).catch(({ message }) => ({
          failure: { name: file.name, message },
        })),
      );
    }
  }

  if (sheets) return <SpreadsheetPreview sheets={sheets} onCancel={clearContent} />;
  if (backup) return <BackupPreview backup={backup} onCancel={clearContent} />;

  const fileRowProps = { isDisabled: isRunning, onPress: () => runTask(chooseFile) };
  return (
    <PlainScreen title="Import">
      <ScreenScrollView>
        {failure && (
          <Notice
            tone="danger"
            icon={CircleAlert}
            title={`Couldn’t import ${failure.name}.`}
            message={failure.message}
          />
        )}
        <RowGroup>
          <ListRow
            icon={ClipboardPaste}
            title="Paste from your notes"
            subtitle="One card, sorted into its sections"
            onPress={() => navigation.navigate('PasteNotes')}
          />
          <ListRow
            icon={FileSpreadsheet}
            title="Choose a spreadsheet"
            subtitle="CSV or Excel, up to 10 MB and 20,000 rows"
            {...fileRowProps}
          />
          <ListRow
            icon={FileArchive}
            title="Restore an export"
            subtitle="A Scrubfolio JSON, or a ZIP up to 500 MB"
            {...fileRowProps}
          />
        </RowGroup>
        <Notice
          message="You see a preview before anything is saved. A spreadsheet can have a row per surgeon, per card or per item."
          actions={[{ label: 'Get a template', onPress: () => runTask(shareTemplate) }]}
        />
      </ScreenScrollView>
    </PlainScreen>
  );
}
