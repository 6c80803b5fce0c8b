import { useDeferredValue, useMemo } from 'react';

/**
 * The rows to show for `results`. When `searchKey` changes, only the first row is replaced at once.
 * The others follow in a render that the next keystroke can interrupt.
 */
export const useBestMatchFirst = (results, searchKey) => {
  const previousResults = useDeferredValue(results);
  const isSearchChanging = useDeferredValue(searchKey) !== searchKey;

  return useMemo(() => {
    const [bestMatch] = results;
    if (!isSearchChanging || !bestMatch) return results;
    return [bestMatch, ...previousResults.slice(1).filter(({ id }) => id !== bestMatch.id)];
  }, [results, previousResults, isSearchChanging]);
};
