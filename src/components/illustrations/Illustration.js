import { useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Svg, { Circle, G } from 'react-native-svg';

import {
  ArchiveScene,
  CalendarScene,
  ErrorScene,
  PacketScene,
  SearchScene,
  TemplateScene,
} from './scenes';

const ILLUSTRATIONS = {
  packet: { Scene: PacketScene, background: 'successContainer' },
  archive: { Scene: ArchiveScene, background: 'infoContainer' },
  search: { Scene: SearchScene, background: 'infoContainer' },
  template: { Scene: TemplateScene, background: 'warningContainer' },
  calendar: { Scene: CalendarScene, background: 'successContainer' },
  error: { Scene: ErrorScene, background: 'neutralContainer' },
};

const MAX_SIZE = 180;

const Illustration = ({ name }) => {
  const { colors } = useTheme();
  const size = Math.min(MAX_SIZE, useWindowDimensions().height * 0.21);
  const { Scene, background } = ILLUSTRATIONS[name];

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 180 180">
        <Circle cx={90} cy={90} r={84} fill={colors[background]} />
        <G fill="none" strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          <Scene colors={colors} />
        </G>
      </Svg>
    </View>
  );
};

export default Illustration;
