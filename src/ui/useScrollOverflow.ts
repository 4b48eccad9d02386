import { useRef, useState } from 'react';
import type { ScrollViewProps } from 'react-native';

const HEADING_HEIGHT = 36;
/** Blank padding at either end of the content is not overflow. */
const START_TOLERANCE = 4;
const END_TOLERANCE = 12;

type ScrollMetrics = { offset: number; contentHeight: number; viewportHeight: number };
type ScrollHandlers = Pick<ScrollViewProps, 'onScroll' | 'onLayout' | 'onContentSizeChange'>;

/** Tracks which ends of a scroll view hide content. The returned `handlers` also call those of `props`. */
export function useScrollOverflow(props: ScrollHandlers) {
  const metricsRef = useRef<ScrollMetrics>({ offset: 0, contentHeight: 0, viewportHeight: Infinity });
  const [hasStartOverflow, setHasStartOverflow] = useState(false);
  const [hasEndOverflow, setHasEndOverflow] = useState(false);
  const [isHeadingHidden, setIsHeadingHidden] = useState(false);

  function updateMetrics(changes: Partial<ScrollMetrics>): void {
    metricsRef.current = { ...metricsRef.current, ...changes };
    const { offset, contentHeight, viewportHeight } = metricsRef.current;
    setHasStartOverflow(offset > START_TOLERANCE);
    setHasEndOverflow(contentHeight - viewportHeight - offset > END_TOLERANCE);
    setIsHeadingHidden(offset > HEADING_HEIGHT);
  }

  const handlers: ScrollHandlers = {
    onScroll(event) {
      updateMetrics({ offset: event.nativeEvent.contentOffset.y });
      props.onScroll?.(event);
    },
    onLayout(event) {
      updateMetrics({ viewportHeight: event.nativeEvent.layout.height });
      props.onLayout?.(event);
    },
    onContentSizeChange(width, height) {
      updateMetrics({ contentHeight: height });
      props.onContentSizeChange?.(width, height);
    },
  };
  return { hasStartOverflow, hasEndOverflow, isHeadingHidden, handlers };
}
