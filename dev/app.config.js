const { expo: appConfig } = require('../app.json');

// Native projects are generated from the repository root, so this project root takes only the
// settings that apply at run time.
const { name, slug, version, platforms, orientation, userInterfaceStyle, primaryColor } = appConfig;

module.exports = {
  name,
  slug,
  version,
  orientation,
  userInterfaceStyle,
  primaryColor,
  platforms: [...platforms, 'web'],
  web: { favicon: require.resolve('../assets/icon.png') },
};
