import fc from 'fast-check';
import { expect, test } from 'vitest';
import { optionalText } from './fields';
import { cleanText, toSearchKey } from './text';

test('line breaks become one kind, and what SQLite would cut is removed', () => {
  expect(cleanText('a\r\nb\rc\u2028d\0e\tf 🍵\ud83c')).toBe('a\nb\nc\nde\tf 🍵\ufffd');
});

test('cleaned text is well formed, and cleaning it again changes nothing', () => {
  const units = fc.array(fc.oneof(fc.nat(0xa0), fc.integer({ min: 0xd7f0, max: 0xe010 })));
  fc.assert(
    fc.property(units, (codes) => {
      const once = optionalText().parse(String.fromCharCode(...codes));
      expect(once.isWellFormed()).toBe(true);
      expect(optionalText().parse(once)).toBe(once);
    }),
  );
});

test('a limit counts an emoji as one character, and names itself', () => {
  expect(optionalText(3).parse('🍵🍵🍵')).toBe('🍵🍵🍵');
  expect(optionalText(3).safeParse('abcd').error.issues[0].message).toBe('tooLong|3');
});

test.each([
  ['Café', 'CAFE'],
  ['Müller', 'Mu\u0308ller'],
  ['Straße', 'STRASSE'],
  ['Łódź', 'lodz'],
  ['İstanbul', 'istanbul'],
  ['ΟΔΌΣ', 'οδος'],
  ['Lena’s  shop', "lena's shop"],
])('%s is found by %s', (stored, typed) => {
  expect(toSearchKey(stored)).toBe(toSearchKey(typed));
});
