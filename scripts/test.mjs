// Runs every check, and stops after the first stage in which one fails.
import { spawn } from 'node:child_process';

// The steps of a stage run together. Jest and Playwright each use every core by themselves.
const STAGES = [
  [
    'eslint --max-warnings 0 .',
    'prettier --check . && tsc && vitest run --reporter dot',
    'npm run --silent build',
    'node scripts/browser.mjs',
  ],
  ['jest'],
  ['playwright test'],
];

/** A step that runs beside others has its output held back until it ends. */
function run(step, isAlone) {
  if (isAlone) console.log(`\n> ${step}`);
  const child = spawn(step, { shell: true, stdio: isAlone ? 'inherit' : 'pipe' });
  let output = `\n> ${step}\n`;
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (text) => (output += text));
  return new Promise((resolve) =>
    child.on('close', (status) => {
      if (!isAlone) process.stdout.write(output);
      if (status !== 0) console.error(`\nFailed: ${step}`);
      resolve(status === 0);
    }),
  );
}

for (const steps of STAGES) {
  const results = await Promise.all(steps.map((step) => run(step, steps.length === 1)));
  if (results.includes(false)) {
    process.exitCode = 1;
    break;
  }
}
