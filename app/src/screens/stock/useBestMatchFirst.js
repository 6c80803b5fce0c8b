import { useEffect, useMemo, useState } from 'react';

/**
 * The rows to show for `results`. When `searchKey` changes, the first row is replaced at once and
 * the others one frame later. useDeferredValue cannot do this: FlashList keeps mutable state, and
 * crashes after an interrupted render.
 */
export const useBestMatchFirst = (results, searchKey) => {
  const [painted, setPainted] = useState({ results, searchKey });

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setPainted({ results, searchKey }));
    return () => cancelAnimationFrame(frameId);
  }, [results, searchKey]);

  return useMemo(() => {
    const [bestMatch] = results;
    if (painted.searchKey === searchKey || !bestMatch) return results;
    return [bestMatch, ...painted.results.slice(1).filter(({ id }) => id !== bestMatch.id)];
  }, [results, searchKey, painted]);
};
