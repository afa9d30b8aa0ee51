import { createContext, useSyncExternalStore } from 'react';

import { useRequiredContext } from './useRequiredContext';

const StoresContext = createContext();

export const StoresProvider = ({ stores, children }) => (
  <StoresContext value={stores}>{children}</StoresContext>
);

/** Returns the result of openStores. */
export const useStores = () => useRequiredContext(StoresContext, 'StoresProvider');

const useStoreState = ({ subscribe, getState }) => useSyncExternalStore(subscribe, getState);

export const usePacketRows = () => useStoreState(useStores().store).packetRows;
export const useTemplateRows = () => useStoreState(useStores().store).templateRows;
export const useSettings = () => useStoreState(useStores().settingsStore);
export const useEntitlement = () => useStoreState(useStores().entitlementStore);
