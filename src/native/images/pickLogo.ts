import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { AppError, getErrorMessage, wrapErrors } from '../../domain/errors';
import { LIMITS } from '../../domain/limits';
import type { PickedLogo, PickLogo } from './types';

/** At most 17 MB in memory, and enough for a sharp square out of a wide picture. */
const DECODE_BOUNDS = { maxWidth: 4 * LIMITS.logoPixels, maxHeight: 4 * LIMITS.logoPixels };

/** The middle of the image, of this size, scaled down to the limit. */
async function cropToPng(image: ImageRef, width: number, height: number): Promise<string> {
  const scale = Math.min(1, LIMITS.logoPixels / Math.max(width, height));
  const shrink = (length: number) => Math.max(1, Math.round(length * scale));
  const cropped = await ImageManipulator.manipulate(image)
    .crop({
      originX: Math.floor((image.width - width) / 2),
      originY: Math.floor((image.height - height) / 2),
      width,
      height,
    })
    .resize({ width: shrink(width), height: shrink(height) })
    .renderAsync();
  const { base64 } = await cropped.saveAsync({ format: SaveFormat.PNG, base64: true });
  if (!base64) throw new AppError('imageUnreadable');
  return base64;
}

async function readLogo(uri: string): Promise<PickedLogo> {
  // The size is taken from the decoded image, since the picker's can be 0 or unrotated.
  const image = await ImageManipulator.manipulate(uri, DECODE_BOUNDS).renderAsync();
  const { width, height } = image;
  const side = Math.min(width, height);
  return {
    whole: await cropToPng(image, width, height),
    square: width === height ? null : await cropToPng(image, side, side),
  };
}

/** Android's refusal has no code of its own. Only its message names Java's exception. */
function explainDenial(error: unknown): never {
  const isDenied = getErrorMessage(error).includes('SecurityException');
  throw isDenied ? new AppError('photosDenied', '', error) : error;
}

export const pickLogo: PickLogo = () =>
  wrapErrors('imageUnreadable', async () => {
    // The system's photo picker needs no permission, so none is asked for. Its own cropping would
    // lose transparency, and with a lower quality it would decode the whole photo.
    const picking = launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
    const { assets } = await picking.catch(explainDenial);
    return assets?.[0] ? readLogo(assets[0].uri) : null;
  });
