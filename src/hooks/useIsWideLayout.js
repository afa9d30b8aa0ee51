import { useWindowDimensions } from 'react-native';

import { WIDE_LAYOUT_WIDTH } from '../styles/theme';

export const useIsWideLayout = () => useWindowDimensions().width >= WIDE_LAYOUT_WIDTH;
