import { MD3LightTheme } from 'react-native-paper';

import { darkTheme, lightTheme, tones } from './theme';

const TEXT_ROLES = ['text', 'heading', 'secondaryText', 'placeholder', 'primary', 'error'];

const TEXT_PAIRS = [
  ...TEXT_ROLES.flatMap((role) => [
    [role, 'surface'],
    [role, 'background'],
  ]),
  ...Object.values(tones).map(({ foreground, background }) => [foreground, background]),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onTabBar', 'tabBar'],
  ['inversePrimary', 'inverseSurface'],
  ['inverseOnSurface', 'inverseSurface'],
];

/** Returns the relative luminance of '#RRGGBB' as WCAG 2 defines it. */
const computeLuminance = (hexColor) => {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const computeContrast = (...hexColors) => {
  const luminances = hexColors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each([
  ['light', lightTheme.colors],
  ['dark', darkTheme.colors],
])('the %s theme', (name, colors) => {
  test('gives all text a contrast of at least 4.5', () => {
    const weakPairs = TEXT_PAIRS.filter(
      ([text, ground]) => computeContrast(colors[text], colors[ground]) < 4.5,
    );

    expect(weakPairs).toEqual([]);
  });

  test('replaces every colour role of Paper', () => {
    expect(Object.keys(MD3LightTheme.colors).filter((role) => !colors[role])).toEqual([]);
  });
});
