import { toByteArray } from 'base64-js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import type { Hasher } from '../../documents/backup/format';
import { hashChunks } from './hashChunks';

const { SHA256 } = CryptoDigestAlgorithm;

export const hasher: Hasher = {
  hashChunks,
  async hashBase64(base64) {
    const hash = new Uint8Array(await digest(SHA256, new Uint8Array(toByteArray(base64))));
    return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
  },
};
