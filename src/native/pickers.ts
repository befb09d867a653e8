import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { failingAs, Refusal } from '../domain/refusal';
import { LIMITS } from '../domain/text';
import { errorCode } from './errorCode';
import { pickedFile } from './pickedFile';
import type { PickedFile } from './ports';

export const pickFile = (): Promise<PickedFile | null> =>
  failingAs('backupUnreadable', async () => {
    // A JSON filter greys out good backups on some Androids, so the content is judged instead.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    return assets?.[0] ? pickedFile(assets[0]) : null;
  });

async function squarePng(uri: string): Promise<string> {
  // The size is taken from the decoded image, since the picker's can be 0 or unrotated.
  const original = await ImageManipulator.manipulate(uri).renderAsync();
  const side = Math.min(original.width, original.height);
  const scaled = Math.min(side, LIMITS.logoPixels);
  const square = await ImageManipulator.manipulate(original)
    .crop({
      originX: Math.floor((original.width - side) / 2),
      originY: Math.floor((original.height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: scaled, height: scaled })
    .renderAsync();
  const { base64 } = await square.saveAsync({ format: SaveFormat.PNG, base64: true });
  if (!base64) throw new Refusal('imageUnreadable');
  return base64;
}

export const pickLogo = (): Promise<string | null> =>
  failingAs('imageUnreadable', async () => {
    // The system's photo picker needs no permission, so none is asked for. Its own cropping would
    // lose transparency.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 }).catch(
      (error: unknown) => {
        throw /PERMISSION/.test(String(errorCode(error))) ? new Refusal('photosDenied') : error;
      },
    );
    return assets?.[0] ? squarePng(assets[0].uri) : null;
  });
