// Finds a Chromium or Chrome for the tests and benchmarks, and installs one if there is none.
import { chromium } from '@playwright/test';
import { execSync, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';

// The headless shell comes first, because it takes a quarter less time for each test.
const NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];
const PLACES = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
];
// Liberation has Arial's widths. The Noto fonts cover the other scripts that the PDF tests print.
const FONTS = ['fonts-liberation', 'fonts-noto-core', 'fonts-noto-cjk'];

function findBrowser() {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  return [process.env.CHROME_PATH, ...onPath, ...PLACES, chromium.executablePath()].find(
    (file) => file && existsSync(file),
  );
}

function isInstalled(name) {
  try {
    return execSync(`dpkg -s ${name}`, { stdio: 'pipe' }).includes('install ok installed');
  } catch {
    return false;
  }
}

/** Installs those of Debian's packages that are missing. Only root calls this. */
function aptInstall(names) {
  const missing = names.filter((name) => !isInstalled(name));
  if (missing.length === 0) return;
  const apt = 'DEBIAN_FRONTEND=noninteractive apt-get -qq';
  console.log(`Installing ${missing.join(', ')}`);
  execSync(`${apt} update && ${apt} install -y --no-install-recommends ${missing.join(' ')}`, {
    stdio: ['inherit', 'ignore', 'inherit'],
  });
}

function ensureBrowser() {
  if (existsSync('/etc/debian_version') && process.getuid?.() === 0) {
    aptInstall(findBrowser() ? FONTS : [NAMES[0], ...FONTS]);
  }
  if (findBrowser()) return;
  spawnSync('playwright install chromium', { shell: true, stdio: 'inherit' });
  if (findBrowser()) return;
  console.error(
    'No browser was found, and Playwright could not download its own.\n' +
      'Install Chromium or Chrome, or set CHROME_PATH to one, and run this again.\n' +
      `On Debian, the packages are: chromium ${FONTS.join(' ')}`,
  );
  process.exit(1);
}

export const launchOptions = () => ({
  executablePath: findBrowser(),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-quic'],
});

if (process.argv[1]?.endsWith('browser.mjs')) ensureBrowser();
