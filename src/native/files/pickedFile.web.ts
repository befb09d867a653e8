import type { DocumentPickerAsset } from 'expo-document-picker';
import type { PickedFile } from './types';

export const toPickedFile = (asset: DocumentPickerAsset): PickedFile => asset.file as File;
