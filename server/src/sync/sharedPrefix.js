import { promisify } from 'node:util';
import zlib from 'node:zlib';

// Responses that start with the same text share its compression. A sync flush ends the prefix's
// blocks on a byte boundary, so a response's own blocks and the gzip trailer (RFC 1952) can follow.

// One or two vehicles cost more to compress than to send.
export const MIN_COMPRESSED_BYTE_COUNT = 8192;

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

export const createSharedPrefix = async (text) => {
  const content = Buffer.from(text);
  if (content.length < MIN_COMPRESSED_BYTE_COUNT) return { content, isCompressed: false };
  return {
    content: await gzip(content, { finishFlush: zlib.constants.Z_SYNC_FLUSH }),
    isCompressed: true,
    byteCount: content.length,
    checksum: zlib.crc32(content),
  };
};

const completeGzipStream = (prefix, suffix) => {
  const trailer = Buffer.alloc(8);
  trailer.writeUInt32LE(zlib.crc32(suffix, prefix.checksum), 0);
  trailer.writeUInt32LE(prefix.byteCount + suffix.length, 4);
  return Buffer.concat([prefix.content, zlib.deflateRawSync(suffix), trailer]);
};

/** Ends `response` with the body `prefix` + `suffixText`. */
export const sendWithSharedPrefix = async (request, response, prefix, suffixText) => {
  const suffix = Buffer.from(suffixText);
  if (!prefix.isCompressed) {
    response.end(Buffer.concat([prefix.content, suffix]));
  } else if (request.acceptsEncodings('gzip')) {
    response.setHeader('Content-Encoding', 'gzip').end(completeGzipStream(prefix, suffix));
  } else {
    response.end(await gunzip(completeGzipStream(prefix, suffix)));
  }
};
