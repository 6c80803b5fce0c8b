/**
 * AsyncStorage's interface over a Map. Like Android's, it can refuse a value over `maxValueBytes`
 * and a total over `limits.maxTotalBytes`. `onChange(key, valueOrNull)` follows every write.
 */
export const createMemoryStorage = ({ items = new Map(), limits = {}, onChange } = {}) => {
  const assertWithinQuota = (key, value) => {
    const { maxValueBytes = Infinity, maxTotalBytes = Infinity } = limits;
    let totalBytes = Buffer.byteLength(value);
    if (totalBytes > maxValueBytes) throw new Error(`The value of ${key} is too large.`);
    if (maxTotalBytes === Infinity) return;
    for (const [otherKey, text] of items) {
      if (otherKey !== key) totalBytes += Buffer.byteLength(text);
    }
    if (totalBytes > maxTotalBytes) throw new Error('The storage is full.');
  };

  const setItem = async (key, value) => {
    assertWithinQuota(key, value);
    items.set(key, value);
    onChange?.(key, value);
  };

  const removeItem = async (key) => {
    if (items.delete(key)) onChange?.(key, null);
  };

  return {
    setItem,
    removeItem,
    getItem: async (key) => items.get(key) ?? null,
    getAllKeys: async () => [...items.keys()],
    multiGet: async (keys) => keys.map((key) => [key, items.get(key) ?? null]),
    multiSet: (pairs) => Promise.all(pairs.map(([key, value]) => setItem(key, value))),
    multiRemove: (keys) => Promise.all(keys.map(removeItem)),
  };
};
