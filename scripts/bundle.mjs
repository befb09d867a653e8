// Bundles for both phones, which catches imports that only the web accepts.
import { execSync } from 'node:child_process';
import { globSync, statSync } from 'node:fs';

const ANDROID_LIMIT = 4_700_000;
// Hermes' compiler comes for Linux on x64 only.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';

execSync(
  `node scripts/expo.mjs export --platform ios --platform android --output-dir build/phones ${hasCompiler ? '' : '--no-bytecode'}`,
  { stdio: ['ignore', 'ignore', 'inherit'] },
);

for (const platform of ['ios', 'android']) {
  const [file] = globSync(`build/phones/_expo/static/js/${platform}/*`);
  const { size } = statSync(file);
  console.log(`${platform} bundle: ${(size / 1e6).toFixed(2)} MB`);
  if (hasCompiler && platform === 'android' && size > ANDROID_LIMIT) {
    throw new Error(`The Android bundle is over ${ANDROID_LIMIT} bytes.`);
  }
}
