import { Linking } from 'react-native';

export const linking = {
  /** No canOpenURL check: it is false for any scheme that the manifest does not declare. */
  openUrl: async (url) => {
    await Linking.openURL(url);
  },

  openSettings: () => Linking.openSettings(),
};
