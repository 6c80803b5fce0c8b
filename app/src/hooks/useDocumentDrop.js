/** A phone has no files to drop. The browser twin calls `onDrop(document)`. */
export const useDocumentDrop = () => ({ canDrop: false, isDragging: false });
