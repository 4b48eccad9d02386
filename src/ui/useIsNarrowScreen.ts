import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 280;

/** True when large text leaves too little width for columns, which must then stack. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
