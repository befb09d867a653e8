/** The code that Expo's native modules put on a rejection. */
export const getErrorCode = (error: unknown): unknown => (error as { code?: unknown } | null)?.code;
