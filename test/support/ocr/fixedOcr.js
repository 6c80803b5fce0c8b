const DEFAULT_CANDIDATES = { plate: ['AB12CDE'], vin: ['WF0AXXGCHAKK47291'] };

/** An OCR service that ignores the photo. `candidatesByKind` overrides what each kind reads. */
export const createFixedOcr = (candidatesByKind = {}) => ({
  readText: async ({ kind }) => {
    const candidates = candidatesByKind[kind] ?? DEFAULT_CANDIDATES[kind];
    return { text: candidates[0] ?? null, candidates };
  },
  close: async () => {},
});
