import { useSyncExternalStore } from 'react';
import { TextInput } from 'react-native';
import type { LiveInputProps, LiveProps } from './types';

/** Only the characters, to go inside a text, so that a change redraws nothing else. */
export const LiveText = ({ subscribe, read }: LiveProps) => useSyncExternalStore(subscribe, read);

export function LiveInput({ subscribe, read, input }: LiveInputProps) {
  return <TextInput {...input} value={useSyncExternalStore(subscribe, read)} />;
}
