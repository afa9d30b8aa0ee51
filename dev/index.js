import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import App from '../App';

// The default on a phone: inactive tabs leave the view tree instead of staying focusable beneath.
enableScreens();

// require() evaluates one side only: the device adapters need native modules that a browser lacks.
const servicesPromise =
  Platform.OS === 'web'
    ? require('./browser/browserServices').createBrowserServices(window.location.search)
    : require('./phone/phoneServices').createPhoneServices();

const AppWithServices = () => <App services={use(servicesPromise)} />;

const DevRoot = () => (
  <Suspense>
    <AppWithServices />
  </Suspense>
);

registerRootComponent(DevRoot);
