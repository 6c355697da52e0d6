import * as fs from 'node:fs';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { folder } from './expo-sqlite';

// Real files in the test phone's folder. Like the library, it throws where a file or its folder is missing.
class Place {
  uri: string;

  constructor(...parts) {
    const [first, ...rest] = parts.map((part) => part.uri ?? part);
    this.uri = pathToFileURL(path.join(fileURLToPath(first), ...rest)).href;
  }

  get path() {
    return fileURLToPath(this.uri);
  }

  get name() {
    return path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    fs.rmSync(this.path, { recursive: true });
  }

  copySync(destination, { overwrite = false } = {}) {
    const target = destination instanceof Directory ? new File(destination, this.name) : destination;
    if (target.exists && !overwrite) throw new Error(`${target.uri} already exists.`);
    fs.copyFileSync(this.path, target.path);
    return target;
  }

  moveSync(destination, options?) {
    const { uri } = this.copySync(destination, options);
    this.delete();
    this.uri = uri;
  }

  copy = async (destination, options?) => void this.copySync(destination, options);
  move = async (destination, options?) => this.moveSync(destination, options);
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export class File extends Place {
  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  open(mode) {
    const descriptor = fs.openSync(this.path, mode === 'r' ? fs.constants.O_RDONLY : fs.constants.O_WRONLY);
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, this.offset);
        this.offset += count;
        return bytes.slice(0, count);
      },
      writeBytes(bytes) {
        this.offset += fs.writeSync(descriptor, bytes, 0, bytes.length, this.offset);
      },
      close: () => fs.closeSync(descriptor),
    };
  }

  create({ overwrite = false } = {}) {
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  write(content, { encoding = 'utf8' as BufferEncoding } = {}) {
    fs.writeFileSync(this.path, content, { encoding });
  }

  text = async () => fs.readFileSync(this.path, 'utf8');
  base64 = async () => fs.readFileSync(this.path, 'base64');
  bytes = async () => new Uint8Array(fs.readFileSync(this.path));
}

export class Directory extends Place {
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists.`);
    if (!this.exists) fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((found) => new (found.isDirectory() ? Directory : File)(this, found.name));
  }
}

export const Paths = {
  document: new Directory(pathToFileURL(folder).href, 'documents'),
  cache: new Directory(pathToFileURL(folder).href, 'cache'),
};
Object.values(Paths).forEach((directory) => directory.create());
