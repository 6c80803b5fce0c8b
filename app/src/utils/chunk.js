/** Wraps a dynamic import. `getExports()` returns null until a call of `load()` has succeeded. */
export const createChunk = (importModule) => {
  let moduleExports = null;

  return {
    getExports: () => moduleExports,
    load: async () => {
      moduleExports = await importModule();
      return moduleExports;
    },
  };
};
