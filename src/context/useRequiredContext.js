import { useContext } from 'react';

export const useRequiredContext = (context, providerName) => {
  const value = useContext(context);
  if (value === undefined) {
    throw new Error(`Missing ${providerName} above this component`);
  }
  return value;
};
