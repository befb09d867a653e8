import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AppError, wrapErrors } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import { getErrorCode } from '../errorCode';

async function cropToSquarePng(uri: string): Promise<string> {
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
  if (!base64) throw new AppError('imageUnreadable');
  return base64;
}

export const pickLogo = (): Promise<string | null> =>
  wrapErrors('imageUnreadable', async () => {
    // The system's photo picker needs no permission, so none is asked for. Its own cropping would
    // lose transparency.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 }).catch(
      (error: unknown) => {
        throw /PERMISSION/.test(String(getErrorCode(error)))
          ? new AppError('photosDenied', '', error)
          : error;
      },
    );
    return assets?.[0] ? cropToSquarePng(assets[0].uri) : null;
  });
