import { registerRootComponent } from 'expo';
import { Suspense, use } from 'react';
import { Platform } from 'react-native';

import App from '../App';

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
