import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { Language, Parser } from 'web-tree-sitter';

const run = (script, args, cwd = '.') =>
  execFileSync(process.execPath, [path.resolve(script), ...args], { cwd, encoding: 'utf8' });

describe('the local module', () => {
  test.each([
    ['swift', 'swift'],
    ['kotlin', 'kt'],
  ])('has %s that parses', async (language, extension) => {
    await Parser.init();
    const parser = new Parser();
    parser.setLanguage(
      await Language.load(`node_modules/tree-sitter-wasms/out/tree-sitter-${language}.wasm`),
    );
    const files = globSync(`modules/**/*.${extension}`);
    expect(files).not.toEqual([]);
    for (const file of files) {
      const source = readFileSync(file, 'utf8');
      const errors = parser.parse(source).rootNode.descendantsOfType('ERROR');
      expect(errors.map((node) => `${file}:${node.startPosition.row + 1}`)).toEqual([]);
      expect(parser.parse(source).rootNode.hasError).toBe(false);
      expect(parser.parse(source.replace('{\n', '(\n')).rootNode.hasError).toBe(true);
    }
  });

  test.each([
    ['apple', '"ReceiptPlatformModule"'],
    ['android', '"app.salesreceipt.platform.ReceiptPlatformModule"'],
  ])('is found by autolinking for %s', (platform, name) => {
    const args = ['resolve', '--platform', platform, '--json'];
    expect(run('node_modules/expo/bin/autolinking', args)).toContain(name);
  });
});

describe('the projects that prebuild writes', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  const read = (pattern) => readFileSync(globSync(path.join(folder, pattern))[0], 'utf8');

  beforeAll(() => {
    for (const name of ['package.json', 'app.config.ts', 'assets', 'plugins', 'modules']) {
      cpSync(name, path.join(folder, name), { recursive: true });
    }
    symlinkSync(path.resolve('node_modules'), path.join(folder, 'node_modules'), 'junction');
    run('scripts/expo.mjs', ['prebuild', '--no-install'], folder);
  }, 180_000);
  afterAll(() => rmSync(folder, { recursive: true }));

  test('turn off Android’s backup and transfer', () => {
    const manifest = read('android/app/src/main/AndroidManifest.xml');
    expect(manifest).toContain('android:allowBackup="false"');
    const [, name] = /android:dataExtractionRules="@xml\/(\w+)"/.exec(manifest);
    const rules = read(`android/app/src/main/res/xml/${name}.xml`);
    for (const section of ['cloud-backup', 'device-transfer']) {
      const [body] = new RegExp(`<${section}>.*</${section}>`, 's').exec(rules);
      for (const domain of ['root', 'file', 'database', 'sharedpref']) {
        expect(body).toContain(`<exclude domain="${domain}" path="."`);
      }
    }
  });

  test('ask Android only for the store’s network and for haptics, libraries included', () => {
    const libraries = globSync(
      'node_modules/{expo*,react-native*,@react-native*/*}/android/src/main/AndroidManifest.xml',
    );
    const manifests = [
      read('android/app/src/main/AndroidManifest.xml'),
      ...libraries.map((file) => readFileSync(file, 'utf8')),
    ];
    const tags = manifests.join().match(/<uses-permission[^>]*>/g);
    const names = (list) =>
      new Set(list.map((tag) => /name="(?:android\.permission\.)?([^"]+)"/.exec(tag)[1]));
    const removed = names(tags.filter((tag) => tag.includes('tools:node="remove"')));
    expect([...names(tags).difference(removed)].sort()).toEqual(['INTERNET', 'VIBRATE']);
  });

  test('keep the class names from which Expo makes error codes, in a minified Android build', () => {
    expect(read('android/app/build.gradle')).toContain('"proguard-rules.pro"');
    expect(read('android/app/proguard-rules.pro').split('\n')).toContain(
      '-keepnames class * extends expo.modules.kotlin.exception.CodedException',
    );
  });

  test('ask iOS for photos alone, and share no files with the Files app', () => {
    const plist = read('ios/*/Info.plist');
    expect(plist.match(/NS\w+UsageDescription/g)).toEqual(['NSPhotoLibraryUsageDescription']);
    expect(plist).not.toContain('UIFileSharingEnabled');
    expect(plist).toMatch(/UIUserInterfaceStyle<\/key>\s*<string>Automatic/);
  });
});
