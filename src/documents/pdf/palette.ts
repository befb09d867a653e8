import { blend, darkenUntilReadable, pickTextColor } from '../../domain/contrast';

export const TEXT_COLOR = '#1A1D1B';
export const MUTED_COLOR = '#4D534F';
export const RULE_COLOR = '#C4C9C5';
/** For a receipt that no longer proves a sale. */
export const WARNING_COLOR = '#A4262C';

/** What a sheet makes of the template's accent colour. */
export interface PagePalette {
  solid: string;
  onSolid: string;
  tint: string;
  /** The accent as text or a rule, readable on white and on the tint. */
  ink: string;
}

export function createPalette(solid: string): PagePalette {
  const tint = blend(solid, 255, 0.91);
  return { solid, onSolid: pickTextColor(solid), tint, ink: darkenUntilReadable(tint, solid) };
}
