export const exportsStrings = {
  exports: {
    title: 'Export',
    scope: 'Receipts to export',
    list: 'The current list',
    range: 'A date range',
    matching: 'Receipts: {{total}}',
    pdfs: 'Share PDFs one by one',
    progress: 'PDF {{current}} of {{total}}',
    stop: 'Stop',
    stopped: 'Stopped after {{current}} of {{total}}.',
    fileName: 'Receipts',
  },
} as const;
