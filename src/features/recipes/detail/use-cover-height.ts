import { useWindowDimensions } from 'react-native';

const COVER_ASPECT_RATIO = 1.35;

export function useCoverHeight(): number {
  return useWindowDimensions().width / COVER_ASPECT_RATIO;
}
