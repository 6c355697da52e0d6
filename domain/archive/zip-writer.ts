import { strToU8, Zip, ZipDeflate } from 'fflate';

// Small enough for a phone to pack between two frames or so.
const PIECE = 128 * 1024;
// Otherwise `unzip` takes names for DOS's, though they are marked as UTF-8.
const UNIX_FILE = { os: 3, attrs: 0o100644 << 16 };

export type WriteText = (text: string) => Promise<void>;

/** Writes one file at a time, and holds no more than a piece that `append` has yet to take. */
export class ZipWriter {
  private readonly packed: Uint8Array[] = [];
  private failure?: Error;
  private readonly zip = new Zip((error, bytes) => {
    if (error) this.failure = error;
    else this.packed.push(bytes);
  });

  constructor(private readonly append: (bytes: Uint8Array) => Promise<void>) {}

  async addText(path: string, content: string | ((write: WriteText) => Promise<void>)): Promise<void> {
    const file = this.open(path, 3);
    const write: WriteText = (text) => this.push(file, strToU8(text));
    await (typeof content === 'string' ? write(content) : content(write));
    await this.close(file);
  }

  /** For what packing makes no smaller. Gives its CRC-32. */
  async addAsItIs(path: string, bytes: Uint8Array): Promise<number> {
    // Some programs, Java's among them, read a file of unannounced length only if it is framed as deflated.
    const file = this.open(path, 0);
    await this.push(file, bytes);
    await this.close(file);
    return file.crc >>> 0;
  }

  end(): Promise<void> {
    this.zip.end();
    return this.flush();
  }

  private open(path: string, level: 0 | 3): ZipDeflate {
    const file = Object.assign(new ZipDeflate(path, { level }), UNIX_FILE);
    this.zip.add(file);
    return file;
  }

  private async push(file: ZipDeflate, bytes: Uint8Array): Promise<void> {
    for (let at = 0; at < bytes.length; at += PIECE) {
      file.push(bytes.subarray(at, at + PIECE));
      await this.flush();
    }
  }

  private close(file: ZipDeflate): Promise<void> {
    file.push(new Uint8Array(0), true);
    return this.flush();
  }

  private async flush(): Promise<void> {
    if (this.failure) throw this.failure;
    for (const bytes of this.packed.splice(0)) if (bytes.length > 0) await this.append(bytes);
  }
}
