const {
  AndroidConfig: { Colors, Styles },
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const ATTRIBUTE_NAME = 'colorAccent';

const createColorMod = (value) => (config) => {
  config.modResults = Colors.assignColorValue(config.modResults, { name: ATTRIBUTE_NAME, value });
  return config;
};

const addThemeAttribute = (config) => {
  config.modResults = Styles.assignStylesValue(config.modResults, {
    add: true,
    parent: Styles.getAppThemeGroup(),
    name: ATTRIBUTE_NAME,
    value: `@color/${ATTRIBUTE_NAME}`,
  });
  return config;
};

/** Replaces AppCompat's teal in the time dialog, the text cursor and the selection handles. */
const withAndroidAccentColor = (config, { light, dark }) =>
  withPlugins(config, [
    [withAndroidColors, createColorMod(light)],
    [withAndroidColorsNight, createColorMod(dark)],
    [withAndroidStyles, addThemeAttribute],
  ]);

module.exports = withAndroidAccentColor;
