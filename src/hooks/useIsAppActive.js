import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

/** Returns false while the app is in the background or in the app switcher. */
export const useIsAppActive = () => {
  const [isAppActive, setIsAppActive] = useState(true);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsAppActive(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return isAppActive;
};
