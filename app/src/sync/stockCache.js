import { isLive } from '@keyrail/domain/vehicle';
import { freeze } from '@reduxjs/toolkit';

import { selectDetailsById } from '../store/detailsSlice.js';
import { selectIsActive, selectUserId } from '../store/sessionSlice.js';
import { selectStock } from '../store/stockSlice.js';
import { createSerialQueue } from './scheduling.js';
import {
  createStorageFullError,
  listKeys,
  readTexts,
  readValue,
  removeKeys,
} from './storageAccess.js';
import { CACHE_PREFIX } from './storageKeys.js';
import { decodeVehicles, encodeVehicles, removeNotes } from './vehicleCodec.js';

const CACHE_VERSION = 1;
const MAX_CACHE_BYTES = 3_800_000;
const MAX_DETAILS_BYTES = 500_000;
const CHUNK_COUNT = 32;
const MAX_CHUNK_BYTES = MAX_CACHE_BYTES / CHUNK_COUNT;

const MANIFEST_KEY = `${CACHE_PREFIX}manifest`;
const DETAILS_KEY = `${CACHE_PREFIX}details`;
const CHUNK_KEYS = Array.from(
  { length: CHUNK_COUNT },
  (_, index) => `${CACHE_PREFIX}stock.${index}`,
);

const EMPTY_CACHE = { stock: {}, details: {} };

const countBytes = (text) => new TextEncoder().encode(text).length;

const splitIntoChunks = (vehicles) => {
  const chunks = CHUNK_KEYS.map(() => []);
  for (const vehicle of vehicles) {
    chunks[parseInt(vehicle.id.slice(-2), 16) % CHUNK_COUNT].push(vehicle);
  }
  return chunks;
};

/** Revisions only rise, so the signature changes whenever the chunk's contents do. */
const getSignature = (vehicles) =>
  `${vehicles.length}:${vehicles.reduce((sum, { revision }) => sum + revision, 0)}`;

const encodeChunk = (vehicles, maxBytes) => {
  const text = encodeVehicles(vehicles);
  return countBytes(text) <= maxBytes ? text : encodeVehicles(vehicles.map(removeNotes));
};

const listRecentDetails = (detailsById, maxBytes) => {
  const recentDetails = [];
  let byteCount = 0;
  const compareByFetchTime = ([, first], [, second]) => second.fetchedAt - first.fetchedAt;
  for (const idAndDetails of Object.entries(detailsById).sort(compareByFetchTime)) {
    byteCount += countBytes(JSON.stringify(idAndDetails));
    if (byteCount > maxBytes) break;
    recentDetails.push(idAndDetails);
  }
  return recentDetails;
};

/** The disposable copy of the stock that the app opens from. docs/offline.md has its format. */
export const createStockCache = ({ services, store }) => {
  const { storage, reportError } = services;
  const enqueue = createSerialQueue();

  const readManifest = async (userId) => {
    const manifest = await readValue(storage, MANIFEST_KEY);
    return manifest?.version === CACHE_VERSION && manifest.userId === userId ? manifest : null;
  };

  const readContents = async (userId) => {
    const manifest = await readManifest(userId);
    if (!manifest) return EMPTY_CACHE;
    const chunks = (await readTexts(storage, CHUNK_KEYS)).map(decodeVehicles);
    // An interrupted write, or two tabs writing at once, leaves chunks that the cursor does not
    // describe. They are still shown, and a null cursor reloads them.
    const isConsistent = chunks.every(
      (vehicles, index) => getSignature(vehicles) === manifest.chunks[index].signature,
    );
    const stock = {
      ...manifest.team,
      isLoaded: true,
      cursor: isConsistent ? manifest.cursor : null,
      vehiclesById: Object.fromEntries(chunks.flat().map((row) => [row.id, freeze(row)])),
    };
    return { stock, details: Object.fromEntries((await readValue(storage, DETAILS_KEY)) ?? []) };
  };

  const writeChunk = async (index, vehicles, maxBytes) => {
    const text = encodeChunk(vehicles, maxBytes);
    await storage.setItem(CHUNK_KEYS[index], text);
    return { signature: getSignature(vehicles), byteCount: countBytes(text) };
  };

  /** Writes the chunks that differ from the stored ones, and then the manifest. */
  const writeStock = async (maxChunkBytes) => {
    const state = store.getState();
    const { cursor, isLoaded, staleIds, vehiclesById, ...team } = selectStock(state);
    if (!selectIsActive(state) || !isLoaded) return;
    const userId = selectUserId(state);
    const chunks = (await readManifest(userId))?.chunks ?? [];
    const liveVehicles = Object.values(vehiclesById).filter(isLive);
    for (const [index, vehicles] of splitIntoChunks(liveVehicles).entries()) {
      if (chunks[index]?.signature === getSignature(vehicles)) continue;
      chunks[index] = await writeChunk(index, vehicles, maxChunkBytes);
    }
    const manifest = {
      version: CACHE_VERSION,
      userId,
      cursor: staleIds ? null : cursor,
      chunks,
      team,
    };
    await storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
  };

  const writeDetails = async () => {
    const state = store.getState();
    const manifest = await readManifest(selectUserId(state));
    if (!manifest) return;
    const stockBytes = manifest.chunks.reduce((sum, { byteCount }) => sum + byteCount, 0);
    const maxBytes = Math.min(MAX_DETAILS_BYTES, MAX_CACHE_BYTES - stockBytes);
    const recentDetails = listRecentDetails(selectDetailsById(state), maxBytes);
    await storage.setItem(DETAILS_KEY, JSON.stringify(recentDetails));
  };

  const evictDetails = () => storage.removeItem(DETAILS_KEY);

  const evictNotes = async () => {
    await storage.multiRemove([DETAILS_KEY, MANIFEST_KEY]);
    await writeStock(0);
  };

  const evictEverything = async () => removeKeys(storage, await listKeys(storage, CACHE_PREFIX));

  /** Runs `write`, which stores unsent work. Evicts more of the cache each time that it fails. */
  const writeWithEviction = async (
    write,
    evictions = [evictDetails, evictNotes, evictEverything],
  ) => {
    try {
      await write();
    } catch (cause) {
      const [evict, ...laterEvictions] = evictions;
      if (!evict) throw createStorageFullError(cause);
      await enqueue(evict).catch(reportError);
      await writeWithEviction(write, laterEvictions);
    }
  };

  const saveStock = () =>
    enqueue(() => writeStock(MAX_CHUNK_BYTES).catch(evictNotes)).catch(reportError);

  return {
    readCache: (userId) => enqueue(() => readContents(userId)).catch(() => EMPTY_CACHE),
    saveStock,
    /** After a database restore, a signature that matches may describe different contents. */
    replaceStock: () =>
      enqueue(() => storage.removeItem(MANIFEST_KEY)).then(saveStock, reportError),
    saveDetails: () => enqueue(writeDetails).catch(reportError),
    clearCache: () => enqueue(evictEverything),
    writeWithEviction,
  };
};
