/** Keyboard shortcuts exist only in a browser. */
export const useKeyDown = () => {};
