import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { Activity, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';

// FlashList's default in a browser, 500, renders more rows off a phone's screen than on it.
const DRAW_DISTANCE = 200;

/**
 * react-native-web calls `onLayout` after a timeout, when the cell may have been recycled. FlashList
 * throws if the old handler's index is past the end of the new data, so this calls the latest one.
 */
const ListCell = ({ index, onLayout, ...viewProps }) => {
  const onLayoutRef = useRef(onLayout);

  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return <View onLayout={(event) => onLayoutRef.current?.(event)} {...viewProps} />;
};

/**
 * A covered screen has `display: none` in a browser. FlashList would measure each row there as 0
 * high and mount them all to fill its window, so its effects are suspended until the screen returns.
 */
const VirtualList = (listProps) => (
  <Activity mode={useIsFocused() ? 'visible' : 'hidden'}>
    <FlashList CellRendererComponent={ListCell} drawDistance={DRAW_DISTANCE} {...listProps} />
  </Activity>
);

export default VirtualList;
