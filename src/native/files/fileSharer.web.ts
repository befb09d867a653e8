import type { ReceiptPages } from '../../documents/pdf/renderReceipt';
import { wrapErrors } from '../../domain/errors';
import type { FileSharer } from './types';

// Both are kept until the next one is made, because some browsers go on reading them.
let printFrame: HTMLIFrameElement | undefined;
let downloadUrl = '';

// expo-print would print the app's own page.
async function printAlone({ html, fileName }: ReceiptPages): Promise<void> {
  printFrame?.remove();
  const frame = (printFrame = document.createElement('iframe'));
  frame.setAttribute('sandbox', 'allow-same-origin allow-modals');
  frame.setAttribute('aria-hidden', 'true');
  frame.tabIndex = -1;
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });

  // "Save as PDF" names the file after the title of the tab.
  const { title } = document;
  document.title = fileName.replace(/\.pdf$/, '');
  try {
    frame.contentWindow?.print();
  } finally {
    document.title = title;
  }
}

export const fileSharer: FileSharer = {
  savesSeparately: false,
  pickFolder: () => Promise.resolve(null),

  sendText: ({ name, content }) =>
    wrapErrors('fileFailed', () => {
      URL.revokeObjectURL(downloadUrl);
      downloadUrl = content.getUri();
      Object.assign(document.createElement('a'), { href: downloadUrl, download: name }).click();
      return 'downloaded' as const;
    }),

  sendPages: (pages) =>
    wrapErrors('printFailed', () => printAlone(pages).then(() => 'handed' as const)),

  clear() {
    printFrame?.remove();
    URL.revokeObjectURL(downloadUrl);
    return Promise.resolve();
  },
};
