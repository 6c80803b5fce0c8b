/** The FormData value for the local file at `uri`. React Native reads the file when it sends. */
export const createUploadPart = async ({ uri, name, type }) => ({ uri, name, type });
