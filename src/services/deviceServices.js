import AsyncStorage from '@react-native-async-storage/async-storage';

import { cache } from './cache';
import { crypto } from './crypto';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';
import HtmlView from './HtmlView';
import { linking } from './linking';
import { locale } from './locale';
import { createNetwork } from './network';
import { photoPicker } from './photoPicker';
import { printing } from './printing';
import { createSharing } from './sharing';
import { createSplashScreen } from './splashScreen';
import TimePicker from './TimePicker';

/** Returns every service that App needs except billing, which each entry point chooses. */
export const createDeviceServices = () => ({
  fileSystem,
  keyValueStore: AsyncStorage,
  crypto,
  clock: { getNow: () => new Date() },
  locale,
  printing,
  sharing: createSharing(),
  cache,
  photoPicker,
  documentPicker,
  network: createNetwork(),
  linking,
  splashScreen: createSplashScreen(),
  HtmlView,
  TimePicker,
});
