import { isZip, listZip, ZipError, type ReadableFile, type ZipEntry } from '../archive/zip-reader';
import type { Parsed } from '../input/parsed';
import type { LeftOut } from './incoming';
import { readTable, type Table } from './tables';
import { problemOf } from './values';

export const MOST_MEGABYTES = 100;
export const MOST_ROWS = 300_000;

/** Excel, OpenDocument and Numbers files are ZIPs too. */
const WORKBOOK_PART = /^(xl\/workbook\.|content\.xml$|Index\/Document\.iwa$)/;
const MEDIA = /\.(jpe?g|png|heic|gif|webp|mp4|mov|pdf)$/i;

/** A chosen file, as the files that it holds: those in a ZIP, or else itself. */
export interface Unpacked {
  name: string;
  parts: Omit<ZipEntry, 'crc32'>[];
  zip?: ZipEntry[];
}

function failure(file: string, error: unknown): LeftOut {
  return { file, problem: problemOf(error instanceof ZipError ? `zip.${error.reason}` : 'unreadable') };
}

/** Reads no more than each ZIP's directory. */
export async function unpack(files: ReadableFile[]): Promise<{ unpacked: Unpacked[]; leftOut: LeftOut[] }> {
  const unpacked: Unpacked[] = [];
  const leftOut: LeftOut[] = [];
  for (const file of files) {
    const { name, size } = file;
    try {
      const bytes = async (): ReturnType<ZipEntry['bytes']> =>
        (await file.read(0, size)) as Uint8Array<ArrayBuffer>;
      const zip = (await isZip(file)) ? await listZip(file) : undefined;
      const parts = zip ?? [{ name, size, bytes }];
      if (parts.some((part) => WORKBOOK_PART.test(part.name)))
        leftOut.push({ file: name, problem: problemOf('workbook') });
      else if (parts.length === 0) leftOut.push({ file: name, problem: problemOf('empty') });
      else unpacked.push({ name, parts, zip });
    } catch (error) {
      leftOut.push(failure(name, error));
    }
  }
  return { unpacked, leftOut };
}

/** Twins' files may have one name, and their children are told apart by it. */
function numberingNamesakes(): (name: string) => string {
  const counts = new Map<string, number>();
  return (name) => {
    const count = (counts.get(name) ?? 0) + 1;
    counts.set(name, count);
    return count > 1 ? `${name} (${count})` : name;
  };
}

/** A file that cannot be read is listed. Only going over a limit, or lying about a size, refuses them all. */
export async function readTables(
  unpacked: Unpacked[],
  pause?: () => Promise<void>,
): Promise<Parsed<{ tables: Table[]; leftOut: LeftOut[] }>> {
  const ownName = numberingNamesakes();
  const parts = unpacked.flatMap((file) => {
    const zip = file.zip && ownName(file.name);
    return file.parts.map((part) => ({ ...part, zip }));
  });
  const size = parts.reduce((sum, part) => sum + (MEDIA.test(part.name) ? 0 : part.size), 0);
  if (size > MOST_MEGABYTES * 2 ** 20) return { problem: problemOf('tooLarge', { most: MOST_MEGABYTES }) };

  const tables: Table[] = [];
  const leftOut: LeftOut[] = [];
  let room = MOST_ROWS;
  for (const part of parts) {
    const file = ownName(part.name);
    if (MEDIA.test(part.name)) {
      leftOut.push({ file, problem: problemOf('media') });
      continue;
    }
    await pause?.();
    const bytes = await part.bytes().catch((error) => failure(file, error));
    if ('problem' in bytes) {
      if (bytes.problem.code === problemOf('zip.wrongSize').code) return { problem: bytes.problem };
      leftOut.push(bytes);
      continue;
    }
    const { value: table, problem } = readTable(file, new TextDecoder().decode(bytes), room);
    if (problem) leftOut.push({ file, problem });
    else tables.push({ ...table, zip: part.zip });
    room -= table?.lines.length ?? 0;
    if (room < 0) return { problem: problemOf('tooManyRows', { most: MOST_ROWS }) };
  }
  return { value: { tables, leftOut } };
}
