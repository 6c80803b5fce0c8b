import { LRUCache } from 'lru-cache';
import { listChangedVehicles } from '../models/vehicles.js';
import { findWorkspace } from '../models/workspaces.js';
import { createInactiveMemberError } from '../services/accessErrors.js';
import { formatCursor } from './cursor.js';
import { createSharedPrefix } from './sharedPrefix.js';

const PAGE_SIZE = 500;
const MAX_CACHE_BYTES = 16 * 1024 * 1024;
const MAX_CACHED_PAGES = 2000;

/** `prefix` starts the response, so a page is serialised and compressed once for all devices. */
const buildPage = async (vehicles, hasMore) => ({
  prefix: await createSharedPrefix(`{"vehicles":${JSON.stringify(vehicles)}`),
  vehicleCount: vehicles.length,
  lastRevision: vehicles.at(-1)?.revision ?? 0,
  hasMore,
});

const EMPTY_PAGE = await buildPage([], false);

/** Shares one read of the changed vehicles between the callers at one position and counter. */
export const createVehiclePageCache = (database) => {
  /** Resolves to undefined when the caller has lost access since being authorised. */
  const readPage = async ({ caller, position }) => {
    const vehicles = await database.readAsUser(caller.userId, async (db) => {
      const rows = await listChangedVehicles(db, caller.workspaceId, position, PAGE_SIZE + 1);
      // The policies give a suspended caller no rows. Shared as a page, that would hide changes.
      return rows.length > 0 || (await findWorkspace(db, caller.workspaceId)) ? rows : undefined;
    });
    return vehicles && buildPage(vehicles.slice(0, PAGE_SIZE), vehicles.length > PAGE_SIZE);
  };

  const cache = new LRUCache({
    max: MAX_CACHED_PAGES,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (page) => page.prefix.content.length,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stalePage, { context }) => readPage(context),
  });

  const getPage = async (caller, position) => {
    const { epoch, revision } = caller.feed;
    if (position.vehicleRevision === revision) return EMPTY_PAGE;

    // Every write advances the counter and so changes the key: no entry needs invalidating.
    const key = `${caller.workspaceId}:${revision}:${formatCursor(epoch, position)}`;
    const context = { caller, position };
    const page = (await cache.fetch(key, { context })) ?? (await readPage(context));
    if (!page) throw createInactiveMemberError();
    return page;
  };

  return { getPage };
};
