import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

const ServicesContext = createContext();

export const ServicesProvider = ({ services, children }) => (
  <ServicesContext value={services}>{children}</ServicesContext>
);

/** Returns the device adapters that the entry point handed to App. */
export const useServices = () => useRequiredContext(ServicesContext, 'ServicesProvider');
