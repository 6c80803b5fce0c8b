import { constants, deflateRawSync } from 'node:zlib';
import { zipSync } from 'fflate';

const BLOCK_BYTES = 1024 * 1024;
const BLOCK_COUNT = 3000;
const DEFLATE_METHOD = 8;

/** Field offsets in the two headers that a ZIP archive holds for each entry. */
const HEADERS = [
  { signature: 'PK\x03\x04', methodOffset: 8, sizeOffset: 22 },
  { signature: 'PK\x01\x02', methodOffset: 10, sizeOffset: 24 },
];

/** A 3 MB archive whose one worksheet inflates to 3 GB, and whose headers state `declaredBytes`. */
export const createOversizedArchive = (declaredBytes = BLOCK_BYTES * BLOCK_COUNT) => {
  // A fully flushed block is self-contained, so it can be repeated without compressing 3 GB.
  const block = deflateRawSync(Buffer.alloc(BLOCK_BYTES, ' '), {
    finishFlush: constants.Z_FULL_FLUSH,
  });
  const deflated = Buffer.concat([...Array(BLOCK_COUNT).fill(block), deflateRawSync('')]);
  const archive = Buffer.from(zipSync({ 'xl/worksheets/sheet1.xml': deflated }, { level: 0 }));
  for (const { signature, methodOffset, sizeOffset } of HEADERS) {
    const headerOffset = archive.indexOf(signature);
    archive.writeUInt16LE(DEFLATE_METHOD, headerOffset + methodOffset);
    archive.writeUInt32LE(declaredBytes, headerOffset + sizeOffset);
  }
  return archive;
};
