import { useWindowDimensions } from 'react-native';

const MIN_ROW_WIDTH = 340;

/** True when a small phone or large text leaves no room for a button beside a line of text. */
export const useIsNarrow = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_WIDTH;
};
