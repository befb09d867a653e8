/** PNGs in base64, each under the SHA-256 of its bytes. */
export interface LogoFiles {
  /** The file is whole or absent, even after a kill. */
  write(name: string, png: string): Promise<void>;
  read(name: string): Promise<string | null>;
  keepOnly(names: readonly string[]): Promise<void>;
}

/** PNGs in base64. */
export interface PickedLogo {
  whole: string;
  /** The middle of a picture that is not square. */
  square: string | null;
}

/** Gives null if the user cancels. */
export type PickLogo = () => Promise<PickedLogo | null>;
