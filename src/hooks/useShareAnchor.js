import { useWindowDimensions } from 'react-native';

/** Returns the rectangle that an iPad's share popover points at: the centred content. */
export const useShareAnchor = () => {
  const { width, height } = useWindowDimensions();
  return { x: width / 2, y: height / 2, width: 1, height: 1 };
};
