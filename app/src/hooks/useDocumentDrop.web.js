import { useEffectEvent, useLayoutEffect, useState } from 'react';

import { describeBrowserFile } from '../services/browserFile.js';

/** Calls `onDrop(document)` with a file that is dropped anywhere on the page. */
export const useDocumentDrop = (onDrop) => {
  const [isDragging, setIsDragging] = useState(false);
  const handleFile = useEffectEvent((file) => onDrop(describeBrowserFile(file)));

  useLayoutEffect(() => {
    const controller = new AbortController();
    const addListener = (type, listener) =>
      window.addEventListener(type, listener, { signal: controller.signal });

    // Without preventDefault, the browser would leave the app and open the file itself.
    addListener('dragover', (event) => {
      event.preventDefault();
      setIsDragging(event.dataTransfer.types.includes('Files'));
    });
    addListener('dragleave', (event) => {
      if (!event.relatedTarget) setIsDragging(false);
    });
    addListener('drop', (event) => {
      event.preventDefault();
      setIsDragging(false);
      const [file] = event.dataTransfer.files;
      if (file) handleFile(file);
    });
    return () => controller.abort();
  }, []);

  return { canDrop: !window.matchMedia('(pointer: coarse)').matches, isDragging };
};
