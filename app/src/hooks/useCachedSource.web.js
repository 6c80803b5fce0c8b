import axios from 'axios';
import { useMemo } from 'react';

import { useAsyncResult } from './useAsyncResult.js';

const MAX_CACHED_IMAGE_COUNT = 300;
const cachedSources = new Map();

// The token is part of the key, so one account never sees an image that another downloaded.
const getCacheKey = ({ uri, headers }) => `${headers.Authorization} ${uri}`;

const evictOldestImage = () => {
  const [[cacheKey, { uri }]] = cachedSources;
  URL.revokeObjectURL(uri);
  cachedSources.delete(cacheKey);
};

const downloadImage = async (source, signal) => {
  const { uri, headers } = source;
  const { data: blob } = await axios.get(uri, { headers, signal, responseType: 'blob' });
  const cacheKey = getCacheKey(source);
  if (!cachedSources.has(cacheKey)) cachedSources.set(cacheKey, { uri: URL.createObjectURL(blob) });
  if (cachedSources.size > MAX_CACHED_IMAGE_COUNT) evictOldestImage();
  return cachedSources.get(cacheKey);
};

/**
 * Replaces a source that has headers with an object URL, or null while it downloads. In a browser,
 * expo-image would fetch such a source again on every mount and in every recycled list row.
 */
export const useCachedSource = (source) => {
  const { availableSource, load } = useMemo(() => {
    if (!source?.headers) return { availableSource: source, load: null };
    const cachedSource = cachedSources.get(getCacheKey(source));
    if (cachedSource) return { availableSource: cachedSource, load: null };
    return { availableSource: null, load: (signal) => downloadImage(source, signal) };
  }, [source]);
  const { data: downloadedSource } = useAsyncResult(load);

  return availableSource ?? downloadedSource;
};
