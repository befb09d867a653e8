/** The code that Expo's native modules put on a rejection. */
export const errorCode = (error: unknown): unknown => (error as { code?: unknown } | null)?.code;
