/** The browser's print dialog saves PDFs itself. */
export const canSharePdf = false;

/** Prints through a frame, because expo-print would print the portal's own page. */
export async function printHtml(html) {
  const frame = Object.assign(document.createElement('iframe'), {
    title: 'Print preview',
    srcdoc: html,
  });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow.addEventListener('afterprint', () => frame.remove());
  frame.contentWindow.print();
}
