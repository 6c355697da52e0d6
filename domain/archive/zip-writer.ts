import { strToU8, Zip, ZipDeflate, ZipPassThrough } from 'fflate';

// Small enough for a phone to pack between two frames or so.
const PIECE = 128 * 1024;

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
    const file = new ZipDeflate(path, { level: 3 });
    this.zip.add(file);
    const write: WriteText = (text) => this.push(file, strToU8(text));
    await (typeof content === 'string' ? write(content) : content(write));
    await this.close(file);
  }

  /** For what packing makes no smaller. Gives its CRC-32. */
  async addAsItIs(path: string, bytes: Uint8Array): Promise<number> {
    const file = new ZipPassThrough(path);
    this.zip.add(file);
    await this.push(file, bytes);
    await this.close(file);
    return file.crc >>> 0;
  }

  end(): Promise<void> {
    this.zip.end();
    return this.flush();
  }

  private async push(file: ZipPassThrough | ZipDeflate, bytes: Uint8Array): Promise<void> {
    for (let at = 0; at < bytes.length; at += PIECE) {
      file.push(bytes.subarray(at, at + PIECE));
      await this.flush();
    }
  }

  private close(file: ZipPassThrough | ZipDeflate): Promise<void> {
    file.push(new Uint8Array(0), true);
    return this.flush();
  }

  private async flush(): Promise<void> {
    if (this.failure) throw this.failure;
    for (const bytes of this.packed.splice(0)) if (bytes.length > 0) await this.append(bytes);
  }
}
