import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { Linking } from 'react-native';
import { logoFiles } from '../../src/native/images/logoFiles';
import { pickLogo } from '../../src/native/images/pickLogo';
import { buyPro, deleteAll } from '../acceptance';
import { createPng, RED_PNG } from '../support/images';
import { app, isIos, launchApp, until } from './app';
import { phone } from './phone';

async function openLogoForm() {
  await launchApp();
  await app.tap('tab-settings');
  await app.tap('get-pro');
  await buyPro(app);
  await app.tap('logo-setting');
}

test('a photo of 50 megapixels is scaled while it is decoded', async () => {
  phone.pickedImage = { width: 8160, height: 6120 };
  const picked = await pickLogo();
  expect(phone.decodedImage).toEqual({ width: 2048, height: 1536 });
  expect(picked).toEqual({ whole: createPng(512, 384), square: createPng(512, 512) });
});

test.each([
  [1000, 200, { whole: createPng(512, 102), square: createPng(200, 200) }],
  [300, 300, { whole: createPng(300, 300), square: null }],
  [4000, 2, { whole: createPng(512, 1), square: createPng(1, 1) }],
])('a picture of %i by %i is never enlarged, or scaled to nothing', async (width, height, logo) => {
  phone.pickedImage = { width, height };
  expect(await pickLogo()).toEqual(logo);
});

test('a photo that may not be read is explained', async () => {
  await openLogoForm();
  phone.pickedImage = { isDenied: true };
  await app.tap('choose-logo');
  // On iOS no setting would help, because its picker needs no permission.
  if (isIos) return app.sees('logo-error', /could not be read/);

  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await app.sees('logo-error', /needs access to the photo/);
  await app.tapNamed('Open settings');
  expect(openSettings).toHaveBeenCalled();
});

test('a drag on the sample is left to the form', async () => {
  await openLogoForm();
  // With this, Android's web view keeps every touch from its parents.
  expect((await app.find('sample-frame')).props.nestedScrollEnabled).toBe(false);
});

test('a logo is a PNG in a file, which is backed up, wiped and restored', async () => {
  await openLogoForm();
  phone.pickedImage = { width: 801, height: 3000 };
  await app.tap('choose-logo');
  expect(await app.find('logo-square')).toBeChecked();
  await app.tap('logo-whole');
  expect(screen.getByTestId('logo-whole')).toBeChecked();
  await app.tap('logo-square');
  expect(screen.getByTestId('logo-square')).toBeChecked();
  await app.tap('save');
  const backup = await app.exported('backup');
  const [name] = Object.keys(JSON.parse(backup.text).logos);

  await app.picks('restore', backup.text);
  await app.tap('cancel');
  await app.counts('cancel', 0);
  phone.pickedText = null;
  getDocumentAsync.mockClear();
  await deleteAll(app);
  expect([...phone.files.keys()]).toEqual([]);
  await app.tap('tab-settings');
  await app.counts('pro-active', 1);
  await app.tap('restore');
  await until(() =>
    expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true }),
  );
  await app.counts('restore-error', 0);
  await app.picks('restore', backup.text);
  await app.tap('confirm');
  await app.seesText('The backup was restored.');
  expect(phone.files.get(`file:///documents/logos/${name}`).toString('base64')).toBe(
    createPng(512, 512),
  );
});

test('writing a logo again mends a damaged file, and leaves a sound one alone', async () => {
  await logoFiles.write('red', RED_PNG);
  phone.files.set('file:///documents/logos/red', Buffer.from('cut sho'));
  await logoFiles.write('red', RED_PNG);
  expect(await logoFiles.read('red')).toBe(RED_PNG);

  phone.beforeWrite = jest.fn();
  await logoFiles.write('red', RED_PNG);
  expect(phone.beforeWrite).not.toHaveBeenCalled();
});
