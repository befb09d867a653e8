import type { DocumentPickerAsset } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { PickedFile } from './types';

/** The picker's own `size` can be null, but its copy in the cache always has one. */
export const toPickedFile = (asset: DocumentPickerAsset): PickedFile => new File(asset.uri);
