import { useWindowDimensions } from 'react-native';

/** On the smallest phones the large words shrink, so that a session still fits without scrolling. */
export function useIsCramped(): boolean {
  const { width, height } = useWindowDimensions();
  return width < 360 || height < 640;
}
