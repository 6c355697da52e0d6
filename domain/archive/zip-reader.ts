import { Inflate, strFromU8, ZipPassThrough } from 'fflate';

// fflate reads a ZIP's directory only with the whole file in memory, and its stream finds the end of an entry by
// searching for the next header, which a photo can hold by chance. So the directory is read here, and fflate unpacks.

export interface ReadableFile {
  name: string;
  size: number;
  /** Gives fewer bytes at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  /** With its folders, such as `photos/a.jpg`. */
  name: string;
  /** After unpacking. Reading stops with an error as soon as there is more, so a limit can rely on this. */
  size: number;
  crc32: number;
  bytes(): Promise<Uint8Array<ArrayBuffer>>;
}

export class ZipError extends Error {
  constructor(readonly reason: 'damaged' | 'wrongSize' | 'encrypted' | 'unknownMethod') {
    super(`The ZIP cannot be read: ${reason}.`);
  }
}

interface Listing {
  name: string;
  isEncrypted: boolean;
  method: number;
  crc: number;
  size: number;
  packedSize: number;
  offset: number;
}

const SIGNATURES = { local: 0x04034b50, listing: 0x02014b50, end: 0x06054b50, locator64: 0x07064b50 };
const LENGTHS = { local: 30, listing: 46, end: 22, locator64: 20, end64: 56, longestComment: 0xffff };
const METHODS = { stored: 0, deflated: 8 };
const SEE_ZIP64 = 0xffffffff;
const ZIP64_FIELD = 1;
const LARGEST_DIRECTORY = 64 * 1024 * 1024;
// Deflate grows a thousandfold at most, which bounds what a lying ZIP costs.
const PIECE = 32 * 1024;
/** Folders, and what a Mac adds when it packs one. */
const NOT_A_FILE = /\/$|(^|\/)(__MACOSX\/|\._|\.DS_Store$)/;

export function fileOfBytes(name: string, bytes: Uint8Array): ReadableFile {
  return {
    name,
    size: bytes.length,
    read: async (offset, length) => bytes.subarray(offset, offset + length),
  };
}

async function readExactly(file: ReadableFile, offset: number, length: number): Promise<Uint8Array> {
  if (offset + length > file.size) throw new ZipError('damaged');
  return file.read(offset, length);
}

function numberAt(bytes: Uint8Array, at: number, width: 2 | 4 | 8): number {
  if (at + width > bytes.length) throw new ZipError('damaged');
  return bytes.subarray(at, at + width).reduceRight((value, byte) => value * 256 + byte, 0);
}

async function readDirectory(file: ReadableFile): Promise<Uint8Array> {
  const tailLength = Math.min(file.size, LENGTHS.locator64 + LENGTHS.end + LENGTHS.longestComment);
  const tail = await readExactly(file, file.size - tailLength, tailLength);
  let end = tailLength - LENGTHS.end;
  while (end >= 0 && numberAt(tail, end, 4) !== SIGNATURES.end) end--;
  if (end < 0) throw new ZipError('damaged');

  let [length, offset] = [numberAt(tail, end + 12, 4), numberAt(tail, end + 16, 4)];
  const locator = end - LENGTHS.locator64;
  if (locator >= 0 && numberAt(tail, locator, 4) === SIGNATURES.locator64) {
    const end64 = await readExactly(file, numberAt(tail, locator + 8, 8), LENGTHS.end64);
    [length, offset] = [numberAt(end64, 40, 8), numberAt(end64, 48, 8)];
  }
  if (length > LARGEST_DIRECTORY) throw new ZipError('damaged');
  return readExactly(file, offset, length);
}

/** Reads, in their order, the numbers that were too large for their places. */
function zip64Reader(extra: Uint8Array): (value: number) => number {
  let at = 0;
  while (at + 4 <= extra.length && numberAt(extra, at, 2) !== ZIP64_FIELD)
    at += 4 + numberAt(extra, at + 2, 2);
  let taken = 0;
  return (value) => (value === SEE_ZIP64 ? numberAt(extra, at + 4 + 8 * taken++, 8) : value);
}

function listingsOf(directory: Uint8Array): Listing[] {
  const listings: Listing[] = [];
  for (let at = 0; at < directory.length;) {
    if (numberAt(directory, at, 4) !== SIGNATURES.listing) throw new ZipError('damaged');
    const nameEnd = at + LENGTHS.listing + numberAt(directory, at + 28, 2);
    const extraEnd = nameEnd + numberAt(directory, at + 30, 2);
    const widened = zip64Reader(directory.subarray(nameEnd, extraEnd));
    listings.push({
      name: strFromU8(directory.subarray(at + LENGTHS.listing, nameEnd)).replaceAll('\\', '/'),
      isEncrypted: numberAt(directory, at + 8, 2) % 2 === 1,
      method: numberAt(directory, at + 10, 2),
      crc: numberAt(directory, at + 16, 4),
      size: widened(numberAt(directory, at + 24, 4)),
      packedSize: widened(numberAt(directory, at + 20, 4)),
      offset: widened(numberAt(directory, at + 42, 4)),
    });
    at = extraEnd + numberAt(directory, at + 32, 2);
  }
  return listings;
}

function inflate(packed: Uint8Array, size: number): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(size);
  let filled = 0;
  const inflater = new Inflate((piece) => {
    if (filled + piece.length > size) throw new ZipError('wrongSize');
    bytes.set(piece, filled);
    filled += piece.length;
  });
  try {
    for (let at = 0; at < packed.length; at += PIECE)
      inflater.push(packed.subarray(at, at + PIECE), at + PIECE >= packed.length);
  } catch (error) {
    throw error instanceof ZipError ? error : new ZipError('damaged');
  }
  return bytes.subarray(0, filled);
}

function checksumOf(bytes: Uint8Array): number {
  const summer = new ZipPassThrough('');
  summer.ondata = () => undefined;
  summer.push(bytes, true);
  return summer.crc >>> 0;
}

async function unpack(file: ReadableFile, listing: Listing): Promise<Uint8Array<ArrayBuffer>> {
  const { method, size, packedSize, offset } = listing;
  if (listing.isEncrypted) throw new ZipError('encrypted');
  if (method !== METHODS.stored && method !== METHODS.deflated) throw new ZipError('unknownMethod');
  // Packing never makes a file much larger.
  if (packedSize > 2 * size + PIECE) throw new ZipError('wrongSize');

  const header = await readExactly(file, offset, LENGTHS.local);
  if (numberAt(header, 0, 4) !== SIGNATURES.local) throw new ZipError('damaged');
  const start = offset + LENGTHS.local + numberAt(header, 26, 2) + numberAt(header, 28, 2);
  const packed = await readExactly(file, start, packedSize);
  const bytes = method === METHODS.stored ? new Uint8Array(packed) : inflate(packed, size);
  if (bytes.length !== size) throw new ZipError('wrongSize');
  if (checksumOf(bytes) !== listing.crc) throw new ZipError('damaged');
  return bytes;
}

/** By its first bytes, whatever its name. */
export async function isZip(file: ReadableFile): Promise<boolean> {
  if (file.size < 4) return false;
  return [SIGNATURES.local, SIGNATURES.end].includes(numberAt(await file.read(0, 4), 0, 4));
}

/** The files in a ZIP. Only its directory is read, until an entry's bytes are asked for. */
export async function listZip(file: ReadableFile): Promise<ZipEntry[]> {
  return listingsOf(await readDirectory(file))
    .filter(({ name }) => !NOT_A_FILE.test(name))
    .map((listing) => ({
      name: listing.name,
      size: listing.size,
      crc32: listing.crc,
      bytes: () => unpack(file, listing),
    }));
}
