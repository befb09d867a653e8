/** Letters and digits of any script are kept. Any run of other characters becomes one hyphen. */
export function createFileName(kind: string, label: string, extension: string): string {
  const stem = `${kind}-${label}`.replace(/[^\p{L}\p{M}\p{N}_]+/gu, '-').replace(/-$/, '');
  return `${stem}.${extension}`;
}
