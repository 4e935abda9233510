import FileDown from 'lucide-react-native/icons/file-down';
import Printer from 'lucide-react-native/icons/printer';

import { renderPrintPage } from './renderPrintPage';
import { useSharedPhotos } from './useSharedPhotos';
import { buildFileName } from '../../domain/fileName';
import { selectProcedurePhotos } from '../../domain/photos';
import { canSharePdf, printHtml, sharePdf } from '../../services/device/printer';
import { useSession } from '../../services/hooks';
import { useShareConfirmation } from '../records/useShareConfirmation';
import { useTask } from '../records/useTask';

/** Returns the actions that print the card of `procedure`, or save it as a PDF. */
export function usePrintActions(procedure, surgeons) {
  const session = useSession();
  const { prepareFiles } = useSharedPhotos();
  const confirmShare = useShareConfirmation();
  const { runTask } = useTask('Couldn’t print the card');

  async function outputCard(outputHtml) {
    const photos = selectProcedurePhotos(session.store.getState().records.photos, procedure.id);
    const content = {
      title: procedure.title,
      surgeons,
      cards: [{ procedure, photos }],
      includesContact: false,
      includesPreferences: true,
    };
    const localPhotos = await prepareFiles(content);
    if (localPhotos) {
      await outputHtml(
        await renderPrintPage(session, content, localPhotos),
        buildFileName([procedure.title], 'pdf'),
      );
    }
  }

  async function shareCardPdf() {
    if (await confirmShare('Save or share this card?')) await outputCard(sharePdf);
  }

  const printAction = {
    label: 'Print',
    icon: Printer,
    onPress: () => runTask(() => outputCard(printHtml)),
  };
  const pdfAction = {
    label: 'Save as PDF',
    icon: FileDown,
    onPress: () => runTask(shareCardPdf),
  };
  return canSharePdf
    ? [printAction, pdfAction]
    : [{ ...printAction, label: 'Print or save as PDF' }];
}
