import { useWindowDimensions } from 'react-native';

const MAX_HEIGHT = 500;

/** True on a phone held sideways, which has no height for bars above and below the content. */
export function useIsLandscapePhone(): boolean {
  const { width, height } = useWindowDimensions();
  return height < MAX_HEIGHT && width > height;
}
