import { registerRootComponent } from 'expo';

import App from './App';
import { createStoreBilling } from './src/services/billing/storeBilling';
import { createDeviceServices } from './src/services/deviceServices';

const services = { ...createDeviceServices(), billing: createStoreBilling() };

const Root = () => <App services={services} />;

registerRootComponent(Root);
