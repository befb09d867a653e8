// Runs every check in turn, and stops at the first that fails.
import { spawnSync } from 'node:child_process';

const STEPS = [
  'eslint --max-warnings 0 .',
  'prettier --check .',
  'tsc',
  'vitest run --reporter dot',
  'jest',
  'npm run --silent build',
  'node scripts/browser.mjs',
  'playwright test',
];

for (const step of STEPS) {
  console.log(`\n> ${step}`);
  const { status } = spawnSync(step, { shell: true, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}
