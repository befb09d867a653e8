/** PNGs in base64, each under the SHA-256 of its bytes. */
export interface LogoFiles {
  /** The file is whole or absent, even after a kill. */
  write(name: string, png: string): Promise<void>;
  read(name: string): Promise<string | null>;
  keepOnly(names: readonly string[]): Promise<void>;
}

/** Gives a square PNG in base64, or null if the user cancels. */
export type PickLogo = () => Promise<string | null>;
