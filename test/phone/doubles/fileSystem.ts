import { coded, phone } from '../phone';

// Follows expo-file-system: parts are joined as a path, and most calls throw on the unexpected.

const join = (parts) => parts.map((part) => part.uri ?? part).join('/');
const getParent = (uri) => uri.slice(0, uri.lastIndexOf('/'));

function must(condition, message) {
  if (!condition) throw new Error(message);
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
  create({ overwrite = false } = {}) {
    must(phone.folders.has(getParent(this.uri)), 'The parent folder does not exist');
    must(overwrite || !this.exists, 'The file already exists');
    phone.files.set(this.uri, Buffer.alloc(0));
  }
  async write(content, { encoding = 'utf8' } = {}) {
    phone.beforeWrite(this.uri);
    phone.files.set(this.uri, Buffer.from(content, encoding));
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
    if (!phone.pickedFolder)
      throw coded('ERR_PICKER_CANCELLED', 'The file picker was cancelled by the user');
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
    const file = new File(this, name);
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
  phone.files.set(uri, Buffer.from(content));
  return uri;
}
