import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createPalette } from '../documents/pdf/palette';
import { getContrastRatio } from '../domain/contrast';
import { PALETTES } from './palettes';

const FOREGROUNDS = {
  background: ['text', 'textMuted', 'primary', 'error', 'onWarningContainer'],
  surface: ['text', 'textMuted', 'primary', 'error', 'onWarningContainer'],
  surfaceVariant: ['text', 'textMuted', 'primary'],
  primary: ['onPrimary'],
  primaryContainer: ['onPrimaryContainer', 'primary'],
  warningContainer: ['onWarningContainer', 'primary'],
  errorContainer: ['error', 'primary'],
  header: ['onHeader', 'headerAction'],
};

test('contrast is measured as WCAG does', () => {
  expect(getContrastRatio('#000000', '#FFFFFF')).toBe(21);
  expect(getContrastRatio('#FFFFFF', '#767676')).toBeCloseTo(4.54, 2);
});

test.each(Object.values(PALETTES).flatMap(Object.values))(
  'text can be read on $background',
  (palette) => {
    for (const [background, colors] of Object.entries(FOREGROUNDS)) {
      for (const color of colors) {
        expect(
          getContrastRatio(palette[color], palette[background]),
          `${color} on ${background}`,
        ).toBeGreaterThan(4.5);
      }
    }
  },
);

test('a printed page can be read with any accent colour', () => {
  fc.assert(
    fc.property(fc.nat(0xffffff), (rgb) => {
      const { solid, onSolid, tint, ink } = createPalette(`#${rgb.toString(16).padStart(6, '0')}`);
      const ratios = [
        getContrastRatio(onSolid, solid),
        getContrastRatio(ink, tint),
        getContrastRatio(ink, '#FFFFFF'),
      ];
      expect(Math.min(...ratios)).toBeGreaterThanOrEqual(4.5);
    }),
    { numRuns: 2000 },
  );
});
