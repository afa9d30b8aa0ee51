import { hide, preventAutoHideAsync } from 'expo-splash-screen';

/** Must be called before the first render. The splash screen then stays until hide(). */
export const createSplashScreen = () => {
  preventAutoHideAsync();
  return { hide };
};
