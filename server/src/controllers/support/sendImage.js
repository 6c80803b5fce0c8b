import { extname } from 'node:path';
import { readAsCaller, requireFound } from './requestRead.js';

export const CACHE_FOREVER = 'private, max-age=31536000, immutable';
export const CACHE_AND_REVALIDATE = 'private, no-cache';

/** Sends a file from the media store. A name's content never changes, so the name is its ETag. */
export const sendImage = async (request, response, { name, cacheControl }) => {
  const content = await readAsCaller(request, (db, workspaceId) =>
    request.context.mediaStore.readFile({ workspaceId, name }, db),
  );
  requireFound(content, 'image');
  response
    .set({ 'Cache-Control': cacheControl, ETag: `"${name}"` })
    .vary('Authorization')
    .type(extname(name))
    .send(content);
};
