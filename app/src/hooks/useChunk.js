import { useState } from 'react';

import { useAsyncResult } from './useAsyncResult.js';

/**
 * Loads a `chunk` of createChunk. Unlike React.lazy, it can retry after a failure, and it returns a
 * preloaded chunk on the first render, where Suspense would show its fallback for 300 ms.
 */
export const useChunk = (chunk) => {
  const [preloadedExports] = useState(chunk.getExports);
  const { data, error, retry } = useAsyncResult(preloadedExports ? null : chunk.load);

  return { chunkExports: preloadedExports ?? data, error, retry };
};
