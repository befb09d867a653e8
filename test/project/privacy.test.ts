import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { privacyStrings } from '../../src/i18n/en/privacy';

test('the policy for the stores is the one in the app', () => {
  const { title, sections } = privacyStrings.privacy;
  const body = Object.values(sections).map(({ heading, body }) => `\n## ${heading}\n\n${body}\n`);
  expect(readFileSync('docs/privacy.md', 'utf8')).toBe(`# ${title}\n${body.join('')}`);
});
