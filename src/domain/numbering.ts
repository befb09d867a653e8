export interface Numbering {
  prefix: string;
  nextNumber: number;
  padding: number;
}

export const formatReceiptNumber = ({ prefix, nextNumber, padding }: Numbering): string =>
  prefix + String(nextNumber).padStart(padding, '0');

/** Two numbers are the same if their keys are. */
export const toNumberKey = (number: string): string => number.trim().normalize('NFC').toLowerCase();
