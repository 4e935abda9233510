import { printAsync, printToFileAsync } from 'expo-print';

import { createOutgoingFile, removeTemporaryFile } from './files';

// iOS ignores the margins of the page's CSS. Android uses them and ignores these.
const IOS_MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };
const IOS_CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

export const canSharePdf = true;

export async function printHtml(html) {
  try {
    await printAsync({ html, margins: IOS_MARGINS });
  } catch (error) {
    if (error.code !== IOS_CANCELLATION_CODE) throw error;
  }
}

export async function sharePdf(html, fileName) {
  const { uri, base64 } = await printToFileAsync({ html, margins: IOS_MARGINS, base64: true });
  removeTemporaryFile(uri);
  const file = createOutgoingFile(fileName, 'application/pdf');
  file.writeBase64(base64);
  await file.share();
}
