/** On a phone, expo-image sends a source's headers and caches the response itself. */
export const useCachedSource = (source) => source;
