import * as fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { fileOfBytes, listZip, ZipError } from './zip-reader';
import { ZipWriter } from './zip-writer';

const CONTENTS = {
  'a.csv': strToU8('Type,Start\n'.repeat(200)),
  'Zoë/b.jpg': strToU8('PK\x03\x04PK\x07\x08PK\x05\x06'),
};
const listed = (bytes) => listZip(fileOfBytes('a.zip', bytes));

test('reads what it wrote, though a photo holds what looks like the end of one', async () => {
  const pieces = [];
  const writer = new ZipWriter(async (piece) => void pieces.push(piece));
  await writer.addText('a.csv', 'Type,Start\n'.repeat(200));
  await writer.addAsItIs('Zoë/b.jpg', CONTENTS['Zoë/b.jpg']);
  await writer.end();
  const files = await listed(Buffer.concat(pieces));
  const read = await Promise.all(files.map(async ({ name, bytes }) => [name, await bytes()]));
  expect(Object.fromEntries(read)).toEqual(CONTENTS);
});

test('stops unpacking a file that is larger than it says', async () => {
  const zip = Buffer.from(zipSync({ 'a.csv': new Uint8Array(1_000_000) }));
  zip.writeUInt32LE(1000, zip.indexOf('PK\x01\x02') + 24);
  const [file] = await listed(zip);
  await expect(file.bytes()).rejects.toMatchObject({ reason: 'wrongSize' });
});

test('a damaged ZIP gives the right bytes or a ZipError', async () => {
  const zip = zipSync(CONTENTS);
  const damage = fc.tuple(fc.nat(zip.length - 1), fc.integer({ min: 1, max: 255 }), fc.boolean());
  await fc.assert(
    fc.asyncProperty(damage, async ([at, flip, isCut]) => {
      const damaged = isCut
        ? zip.slice(0, at)
        : zip.map((byte, index) => (index === at ? byte ^ flip : byte));
      const outcome = await listed(damaged)
        .then((files) => Promise.all(files.filter(({ size }) => size < 1e6).map((file) => file.bytes())))
        .catch((error) => error);
      if (!(outcome instanceof ZipError))
        expect(Object.values(CONTENTS)).toEqual(expect.arrayContaining(outcome));
    }),
    { seed: 16, numRuns: 300 },
  );
});
