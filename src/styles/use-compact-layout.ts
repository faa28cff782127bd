import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_HEIGHT = 700;
const MIN_REGULAR_WIDTH = 360;

/** True on a short phone or with large text, where decoration would push the content off screen. */
export function useIsCompactHeight(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}

/** True on a narrow phone or with large text, where a row has no room for full labels. */
export function useIsCompactWidth(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
