import { File } from 'expo-file-system';
import type { Chunks } from '../../domain/files';
import { createTempFile } from './tempFile';

/** By way of a file, which the system hashes. With no JIT, JavaScript manages about 2 MB a second. */
export async function hashChunks(chunks: Chunks): Promise<string> {
  const file = await createTempFile();
  try {
    for await (const chunk of chunks) await file.append(chunk);
    return await new File(file.getUri()).digest('SHA-256');
  } finally {
    file.delete();
  }
}
