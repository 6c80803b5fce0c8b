import { useEffect, useState } from 'react';

const TYPING_PAUSE_MS = 600;

/** False while `text` is being typed, so that a warning about half of a number is not shown. */
export const useIsSettled = (text) => {
  const [settledText, setSettledText] = useState(text);

  useEffect(() => {
    const timer = setTimeout(() => setSettledText(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  return settledText === text;
};
