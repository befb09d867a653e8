import type { DocumentPickerAsset } from 'expo-document-picker';
import type { PickedFile } from './ports';

export const pickedFile = (asset: DocumentPickerAsset): PickedFile => asset.file as File;
