import { renderPrintPage } from './renderPrintPage';
import { formatShareText, formatSmsText } from './shareText';
import { listSharedPhotos, useSharedPhotos } from './useSharedPhotos';
import { buildFileName } from '../../domain/fileName';
import { copyText } from '../../services/device/clipboard';
import { canAttachFiles, composeEmail, composeSms } from '../../services/device/composers';
import { sharePdf } from '../../services/device/printer';
import { useSession } from '../../services/hooks';
import { useDialog } from '../../shared/dialogs/useDialog';
import { useToast } from '../../shared/toasts/ToastProvider';
import { exportPhoto } from '../photos/exportPhoto';
import { useTask } from '../records/useTask';

const COPY_OFFERS = {
  unavailable: {
    title: 'This device can’t send text messages',
    message: 'Copy the text and paste it into any messaging app.',
    confirmLabel: 'Copy text',
  },
  tooLong: {
    title: 'Too long to fill in for you',
    message:
      'Your browser would cut this text short. We’ll copy all of it and open an empty message to paste it into.',
    confirmLabel: 'Copy and open',
  },
};

/** Returns the ways to send `content`: `sendShare(channel)` for "sms" or "email", and `copyShare`. */
export function useSendShare(content) {
  const session = useSession();
  const dialog = useDialog();
  const showToast = useToast();
  const { prepareFiles, prepareLinks } = useSharedPhotos();
  const { isRunning, runTask } = useTask('Couldn’t open the message');
  const subject = `Preference card: ${content.title}`;

  async function copyAndConfirm(text, confirmation = 'Text copied') {
    const isCopied = await copyText(text);
    showToast({
      message: isCopied ? confirmation : 'Couldn’t copy. Open Preview and select the text there.',
    });
  }

  async function sendWithLinks(composeMessage, formatText) {
    const photoUrls = await prepareLinks(content);
    if (!photoUrls) return;
    const body = formatText(content, photoUrls);
    const outcome = await composeMessage({ subject, body });
    if (outcome === 'opened' || !(await dialog.confirmAction(COPY_OFFERS[outcome]))) return;
    await copyAndConfirm(body);
    if (outcome === 'tooLong') await composeMessage({ subject, body: '' });
  }

  async function sendWithAttachments() {
    const photos = await prepareFiles(content);
    if (!photos) return;
    const attachmentUris = [];
    for (const [photoIndex, photo] of photos.entries()) {
      attachmentUris.push((await exportPhoto(session, photo, photoIndex)).uri);
    }

    const outcome = await composeEmail({ subject, body: formatShareText(content), attachmentUris });
    if (outcome === 'unavailable') {
      await sharePdf(
        await renderPrintPage(session, content, photos),
        buildFileName([content.title], 'pdf'),
      );
    }
  }

  function sendThroughChannel(channel) {
    if (channel === 'sms') return sendWithLinks(composeSms, formatSmsText);
    return canAttachFiles ? sendWithAttachments() : sendWithLinks(composeEmail, formatShareText);
  }

  return {
    isSending: isRunning,
    sendShare: (channel) => runTask(() => sendThroughChannel(channel)),
    copyShare: () =>
      copyAndConfirm(
        formatShareText(content),
        listSharedPhotos(content).length > 0 ? 'Text copied, without the photos' : undefined,
      ),
  };
}
