import { useImperativeHandle, useRef } from 'react';
import { ScrollView, TextInput } from 'react-native';

import { SPACING } from '../../constants/theme.js';

/** Leaves room for the hint or error below an input. */
const BOTTOM_MARGIN = SPACING.xxl;

/** A ScrollView that keeps its focused input in view when the keyboard shortens it. */
const InputScrollView = ({ ref, ...scrollViewProps }) => {
  const scrollRef = useRef(null);
  const offsetRef = useRef(0);
  useImperativeHandle(ref, () => scrollRef.current, []);

  const handleScroll = ({ nativeEvent: { contentOffset } }) => {
    offsetRef.current = contentOffset.y;
  };

  const handleLayout = ({ nativeEvent: { layout } }) => {
    const revealInput = (_left, top, _width, height) => {
      const minOffset = top + height + BOTTOM_MARGIN - layout.height;
      if (offsetRef.current < minOffset) scrollRef.current?.scrollTo({ y: minOffset });
    };
    // measureLayout does not call back for an input outside `content`.
    const content = scrollRef.current?.getInnerViewRef();
    if (content) TextInput.State.currentlyFocusedInput()?.measureLayout(content, revealInput);
  };

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onScroll={handleScroll}
      onLayout={handleLayout}
      {...scrollViewProps}
    />
  );
};

export default InputScrollView;
