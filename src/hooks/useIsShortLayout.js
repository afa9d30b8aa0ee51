import { useWindowDimensions } from 'react-native';

const MIN_SCALED_HEIGHT = 430;

/** Tells whether the window holds so few lines of text that pinned bars must give way to content. */
export const useIsShortLayout = () => {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_SCALED_HEIGHT;
};
