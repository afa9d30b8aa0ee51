// The drawings of Illustration, on a 180 × 180 canvas.
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

const Paw = ({ x, y, scale = 1, fill }) => (
  <G transform={`translate(${x} ${y}) scale(${scale})`} fill={fill}>
    <Ellipse cx={-16} cy={-4} rx={4.6} ry={6} />
    <Ellipse cx={-6} cy={-14} rx={4.8} ry={6.6} />
    <Ellipse cx={6} cy={-14} rx={4.8} ry={6.6} />
    <Ellipse cx={16} cy={-4} rx={4.6} ry={6} />
    <Path d="M0 -2C7 -2 14 7 14 13C14 20 6 17 0 17C-6 17 -14 20 -14 13C-14 7 -7 -2 0 -2Z" />
  </G>
);

const Pages = ({ colors }) => (
  <>
    <Rect
      x={50}
      y={28}
      width={92}
      height={118}
      rx={10}
      fill={colors.divider}
      transform="rotate(7 96 87)"
    />
    <Rect
      x={40}
      y={24}
      width={96}
      height={124}
      rx={10}
      fill={colors.surface}
      stroke={colors.primary}
    />
  </>
);

export const PacketScene = ({ colors }) => (
  <>
    <Pages colors={colors} />
    <Paw x={88} y={61} fill={colors.primary} />
    <Path d="M55 98l4 4 7-8M55 116l4 4 7-8" stroke={colors.primary} />
    <Path d="M77 99h42M77 117h30M77 134h34" stroke={colors.divider} strokeWidth={7} />
    <Circle cx={149} cy={131} r={24} fill={colors.warningContainer} />
    <Circle cx={141} cy={131} r={7} stroke={colors.onWarningContainer} />
    <Path d="M148 131h16v5M158 131v6" stroke={colors.onWarningContainer} />
  </>
);

export const ArchiveScene = ({ colors }) => (
  <>
    <Path
      d="M62 80V34l17 12a44 44 0 0 1 22 0l17-12v46z"
      fill={colors.warningContainer}
      stroke={colors.onWarningContainer}
    />
    <Path d="M73 62q5 5 10 0M97 62q5 5 10 0M89 70h2" stroke={colors.onWarningContainer} />
    <Rect
      x={44}
      y={90}
      width={92}
      height={56}
      rx={8}
      fill={colors.surface}
      stroke={colors.primary}
    />
    <Rect
      x={36}
      y={77}
      width={108}
      height={20}
      rx={6}
      fill={colors.surface}
      stroke={colors.primary}
    />
    <Path d="M77 114h26" stroke={colors.primary} strokeWidth={7} />
  </>
);

export const SearchScene = ({ colors }) => (
  <>
    <Path d="M113 113l26 26" stroke={colors.primary} strokeWidth={13} />
    <Circle cx={81} cy={81} r={42} fill={colors.surface} stroke={colors.primary} />
    <Paw x={81} y={82} scale={1.15} fill={colors.primary} />
  </>
);

export const TemplateScene = ({ colors }) => (
  <>
    <Pages colors={colors} />
    <Path d="M102 24v40l11-9 11 9V24z" fill={colors.primary} stroke={colors.primary} />
    <Paw x={71} y={60} scale={0.8} fill={colors.primary} />
    <Path d="M58 96h60M58 113h44M58 130h52" stroke={colors.divider} strokeWidth={7} />
  </>
);

export const CalendarScene = ({ colors }) => (
  <>
    <Rect
      x={36}
      y={42}
      width={108}
      height={100}
      rx={10}
      fill={colors.surface}
      stroke={colors.primary}
    />
    <Path d="M36 68h108" stroke={colors.primary} />
    <Path d="M62 33v17M118 33v17" stroke={colors.primary} strokeWidth={7} />
    <Paw x={90} y={106} fill={colors.primary} />
  </>
);

export const ErrorScene = ({ colors }) => (
  <>
    <Pages colors={colors} />
    <Paw x={88} y={61} fill={colors.outline} />
    <Path
      d="M58 99h22M94 99h24M58 117h8M80 117h26M58 134h34"
      stroke={colors.divider}
      strokeWidth={7}
    />
    <Circle cx={147} cy={131} r={24} fill={colors.warningContainer} />
    <Path d="M147 119v14M147 143v0.5" stroke={colors.onWarningContainer} strokeWidth={5} />
  </>
);
