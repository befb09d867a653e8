import fc from 'fast-check';
import { expect, test } from 'vitest';
import { paletteOf } from '../documents/pdf/parts';
import { contrast } from '../domain/contrast';
import { PALETTES } from './palettes';

const INKS_ON = {
  page: ['text', 'soft', 'primary', 'danger', 'onPeach'],
  card: ['text', 'soft', 'primary', 'danger', 'onPeach'],
  tile: ['text', 'soft', 'primary'],
  primary: ['onPrimary'],
  mint: ['onMint', 'primary'],
  peach: ['onPeach', 'primary'],
  blush: ['danger', 'primary'],
  header: ['onHeader', 'headerAction'],
};

test('contrast is measured as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBe(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54, 2);
});

test.each(Object.values(PALETTES).flatMap(Object.values))(
  'text can be read on $page',
  (palette) => {
    for (const [ground, inks] of Object.entries(INKS_ON)) {
      for (const ink of inks) {
        expect(contrast(palette[ink], palette[ground]), `${ink} on ${ground}`).toBeGreaterThan(4.5);
      }
    }
  },
);

test('a printed page can be read with any accent colour', () => {
  fc.assert(
    fc.property(fc.nat(0xffffff), (rgb) => {
      const { solid, onSolid, tint, ink } = paletteOf(`#${rgb.toString(16).padStart(6, '0')}`);
      const ratios = [contrast(onSolid, solid), contrast(ink, tint), contrast(ink, '#FFFFFF')];
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    }),
    { numRuns: 2000 },
  );
});
