import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isolateText, joinFields } from './bidi';

// Where the glyphs end up is tested in a browser, in e2e/pdfContent.spec.ts.

const mixedText = fc
  .array(fc.constantFrom('دبي', 'כבל', 'USB', '+971', '50', '٠٥٠', ' ', '-', '(', ')', '\n'))
  .map((parts) => parts.join(''));

test('only invisible marks are added, and only once', () => {
  fc.assert(
    fc.property(mixedText, mixedText, (first, second) => {
      const isolated = isolateText(first);
      expect(isolated.replace(/\p{Cf}/gu, '')).toBe(first);
      expect(isolateText(isolated)).toBe(isolated);
      const joined = joinFields([first.trim(), second.trim()]);
      expect(isolateText(joined)).toBe(joined);
    }),
  );
});

test('text with no right-to-left letter is left alone', () => {
  expect(joinFields(['Lena', '', null, '+44 20 7946'])).toBe('Lena · +44 20 7946');
  expect(isolateText('12 34\n抹茶')).toBe('12 34\n抹茶');
});
