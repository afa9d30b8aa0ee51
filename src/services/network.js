import NetInfo from '@react-native-community/netinfo';

export const createNetwork = () => {
  // By default NetInfo on iOS requests a Google URL every 60 seconds from its first use.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    isConnected: async () => {
      // fetch() returns a cached state, and iOS sends no updates to an app in the background.
      const { isConnected } = await NetInfo.refresh();
      return isConnected === true;
    },
  };
};
