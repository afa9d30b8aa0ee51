const { withMainActivity } = require('expo/config-plugins');

const ANCHOR = 'super.onCreate(null)';
const STATEMENT = 'if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)';

/** Android can take the Recents screenshot before JavaScript has masked a revealed door code. */
module.exports = (config) =>
  withMainActivity(config, (activityConfig) => {
    const { contents } = activityConfig.modResults;
    if (!contents.includes(ANCHOR)) {
      throw new Error(`MainActivity does not contain "${ANCHOR}"`);
    }
    if (!contents.includes(STATEMENT)) {
      activityConfig.modResults.contents = contents.replace(ANCHOR, `${ANCHOR}\n    ${STATEMENT}`);
    }
    return activityConfig;
  });
