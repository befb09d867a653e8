/** The languages that a receipt can be printed in. */
export const LANGUAGES = ['en', 'de', 'fr', 'es', 'pt', 'it', 'nl', 'id', 'ja', 'ar'] as const;
export type Language = (typeof LANGUAGES)[number];
