import { createHash } from 'node:crypto';
import { coded, phone } from '../phone';

// Follows expo-file-system: parts are joined as a path, and most calls throw on the unexpected.

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
const getParent = (uri) => uri.slice(0, uri.lastIndexOf('/'));

function must(condition, message) {
  if (!condition) throw new Error(message);
}

function put(uri, bytes) {
  phone.files.set(uri, bytes);
  phone.modified.set(uri, Date.now());
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w', Append: 'wa' };

class FileHandle {
  isOpen = true;
  constructor(uri, mode) {
    Object.assign(this, { uri, mode, offset: mode === 'wa' ? phone.files.get(uri).length : 0 });
  }
  async readBytes(length) {
    await phone.reading;
    must(this.isOpen && this.mode === 'r', 'Unable to read from a file handle');
    const bytes = phone.files.get(this.uri).subarray(this.offset, this.offset + length);
    this.offset += bytes.length;
    return new Uint8Array(bytes);
  }
  async writeBytes(bytes) {
    await phone.beforeWrite(this.uri);
    must(this.isOpen && this.mode !== 'r', 'Unable to write to a file handle');
    put(this.uri, Buffer.concat([phone.files.get(this.uri).subarray(0, this.offset), bytes]));
    this.offset += bytes.length;
  }
  close() {
    this.isOpen = false;
  }
}

class Entry {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
}

export class File extends Entry {
  get exists() {
    return phone.files.has(this.uri);
  }
  get size() {
    return phone.files.get(this.uri)?.length ?? 0;
  }
  get lastModified() {
    return this.exists ? phone.modified.get(this.uri) : null;
  }
  open(mode) {
    must(this.exists, 'The file does not exist');
    return new FileHandle(this.uri, mode);
  }
  async digest(algorithm) {
    must(algorithm === 'SHA-256', 'Unsupported digest algorithm');
    return createHash('sha256')
      .update(await this.bytes())
      .digest('hex');
  }
  create({ overwrite = false, intermediates = false } = {}) {
    if (intermediates) phone.folders.add(getParent(this.uri));
    must(phone.folders.has(getParent(this.uri)), 'The parent folder does not exist');
    must(overwrite || !this.exists, 'The file already exists');
    put(this.uri, Buffer.alloc(0));
  }
  async write(content, { encoding = 'utf8' } = {}) {
    phone.beforeWrite(this.uri);
    put(this.uri, Buffer.from(content, encoding));
  }
  async bytes() {
    must(this.exists, 'The file does not exist');
    return phone.files.get(this.uri);
  }
  text = async () => (await this.bytes()).toString();
  base64 = async () => (await this.bytes()).toString('base64');
  async move(target, options) {
    const bytes = await this.bytes();
    target.create(options);
    phone.files.set(target.uri, bytes);
    this.delete();
    this.uri = target.uri;
  }
  delete() {
    must(phone.files.delete(this.uri), 'The file does not exist');
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    // Android makes the code from the exception's class name, so this is the worst case: minified.
    if (!phone.pickedFolder) {
      throw coded(
        'ERR_A',
        "Call to function 'FileSystem.pickDirectoryAsync' has been rejected.\n→ Caused by: The file picker was cancelled by the user",
      );
    }
    phone.foldersPicked++;
    phone.folders.add(phone.pickedFolder);
    return new Directory(phone.pickedFolder);
  }
  get exists() {
    return phone.folders.has(this.uri);
  }
  create({ idempotent = false, intermediates = false } = {}) {
    must(idempotent || !this.exists, 'The folder already exists');
    if (intermediates) phone.folders.add(getParent(this.uri));
    must(phone.folders.has(getParent(this.uri)), 'The parent folder does not exist');
    phone.folders.add(this.uri);
  }
  createFile(name, mimeType) {
    // Android's document provider numbers a name that is taken.
    let file = new File(this, name);
    for (let copy = 1; file.exists; copy++)
      file = new File(this, name.replace(/(?=\.\w+$)/, ` (${copy})`));
    file.create();
    phone.createdType = mimeType;
    return file;
  }
  list() {
    must(this.exists, 'The folder does not exist');
    const inside = (uris) => [...uris].filter((uri) => getParent(uri) === this.uri);
    return [
      ...inside(phone.folders).map((uri) => new Directory(uri)),
      ...inside(phone.files.keys()).map((uri) => new File(uri)),
    ];
  }
  delete() {
    for (const entry of this.list()) entry.delete();
    phone.folders.delete(this.uri);
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///documents'),
};

/** Leaves a file in the cache under a random name, as Expo's modules do. */
export function cached(folder, content) {
  const uri = `file:///cache/${folder}/${crypto.randomUUID()}`;
  phone.folders.add(getParent(uri));
  put(uri, Buffer.from(content));
  return uri;
}
