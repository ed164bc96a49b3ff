import { useState } from 'react';
import type { ScrollViewProps } from 'react-native';

/** Layout rounding can leave content that fits slightly taller than its view. */
const ROUNDING_TOLERANCE = 1;

/**
 * Tells whether the `ScrollView` that takes `measureProps` cuts off content.
 * `bottomPadding` is the part of the content height that may be cut off.
 */
export function useScrollOverflow(bottomPadding = 0) {
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const measureProps: ScrollViewProps = {
    onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    onContentSizeChange: (_width, height) => setContentHeight(height),
  };
  const isOverflowing =
    contentHeight - bottomPadding > viewportHeight + ROUNDING_TOLERANCE;
  return { isOverflowing, measureProps };
}
