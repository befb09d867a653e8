/** With the longest receipt number, this keeps a name within the 255 bytes that phones allow. */
const KIND_LENGTH = 30;

/** Letters and digits of any script are kept. Any run of other characters becomes one hyphen. */
export function createFileName(kind: string, label: string, extension: string): string {
  const stem = `${kind.slice(0, KIND_LENGTH)}-${label}`
    .replace(/[^\p{L}\p{M}\p{N}_]+/gu, '-')
    .replace(/^-|-$/g, '');
  return `${stem || '_'}.${extension}`;
}
