import { writeFileSync } from 'node:fs';
import { format, resolveConfig } from 'prettier';

/** Writes a generated source file as Prettier would have it. */
export async function writeSource(file, source) {
  writeFileSync(file, await format(source, { ...(await resolveConfig(file)), filepath: file }));
}
