import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import type { Chunks } from '../../domain/files';

/** A browser's own digest takes only a whole buffer. */
export async function hashChunks(chunks: Chunks): Promise<string> {
  const hash = sha256.create();
  for await (const chunk of chunks) hash.update(chunk);
  return bytesToHex(hash.digest());
}
