const { expo: appConfig } = require('../app.json');

// Paths in app.json are relative to the repository root, which is this project root's parent.
const rebasePath = (key, value) =>
  typeof value === 'string' ? value.replace(/^\.\//, '../') : value;

module.exports = {
  ...JSON.parse(JSON.stringify(appConfig), rebasePath),
  platforms: [...appConfig.platforms, 'web'],
};
