/** Describes a browser File as `pickDocument` does. */
export const describeBrowserFile = (file) => ({
  name: file.name,
  size: file.size,
  // A copy, because a browser refuses to upload a File that has since changed on disk.
  readUploadPart: async () => new File([await file.arrayBuffer()], file.name),
});
