/** The most that each input takes. Text is counted in characters. */
export const LIMITS = {
  lines: 500,
  description: 1000,
  notes: 4000,
  address: 500,
  footer: 500,
  text: 200,
  number: 40,
  prefix: 24,
  padding: 12,
  nextNumber: 999_999_999,
  paymentMethods: 20,
  backupBytes: 500_000_000,
  receiptsInOnePdf: 500,
  logoPixels: 512,
} as const;
