import { Asset } from 'expo-asset';

const SAMPLE_MODULES = {
  'two-pets': require('./samples/two-pets.zip'),
  weekend: require('./samples/weekend.zip'),
  reptiles: require('./samples/reptiles.zip'),
  berlin: require('./samples/berlin.zip'),
};

export const SAMPLE_NAMES = Object.keys(SAMPLE_MODULES);

/** Resolves to a file URI on a phone and to a URL of the dev server in a browser. */
export const downloadSample = async (name) => {
  const asset = await Asset.fromModule(SAMPLE_MODULES[name]).downloadAsync();
  return asset.localUri;
};
