import { createDeviceServices } from './deviceServices';
import { createFakeServices } from '../../dev/fakes/fakeServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const deviceServices = createDeviceServices();
const { billing, ...fakeServices } = createFakeServices();

test('provides every service that the fakes provide, except billing', () => {
  expect(Object.keys(deviceServices).sort()).toEqual(Object.keys(fakeServices).sort());
});

test('has no method that the fakes lack', () => {
  const missingMethodNames = Object.entries(deviceServices).flatMap(([serviceName, service]) =>
    Object.keys(service).filter((methodName) => !(methodName in fakeServices[serviceName])),
  );

  expect(missingMethodNames).toEqual([]);
});
