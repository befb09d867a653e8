import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Linking } from 'react-native';
import { logoFiles } from '../../src/native/images/logoFiles';
import { buyPro, deleteAll } from '../acceptance';
import { RED_PNG } from '../support/images';
import { app, launchApp, until } from './app';
import { coded, phone } from './phone';

test('a logo is a square PNG in a file, which is backed up, wiped and restored', async () => {
  await launchApp();
  await app.tap('tab-settings');
  await app.tap('logo-setting');
  await buyPro(app);
  await app.tap('logo-setting');

  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  launchImageLibraryAsync.mockRejectedValueOnce(
    coded('ERR_USER_REJECTED_PERMISSIONS', 'User rejected permissions'),
  );
  await app.tap('choose-logo');
  await app.sees('logo-error', /needs access to the photo/);
  await app.tapNamed('Open settings');
  expect(openSettings).toHaveBeenCalled();

  phone.pickedImage = { width: 801, height: 3000, png: RED_PNG };
  await app.tap('choose-logo');
  await app.seesText('Remove logo');
  expect(phone.savedImage).toEqual({ width: 512, height: 512, format: 'png' });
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
  expect(phone.files.get(`file:///documents/logos/${name}`).toString('base64')).toBe(RED_PNG);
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
