/** The FormData value for the `blob:` or `data:` address `uri`. */
export const createUploadPart = async ({ uri, name, type }) => {
  const response = await fetch(uri);
  return new File([await response.blob()], name, { type });
};
