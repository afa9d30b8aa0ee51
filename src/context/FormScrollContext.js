import { createContext, useContext } from 'react';

// A field outside a FormScrollView, such as one in a short sheet, has nothing to scroll.
const FormScrollContext = createContext(() => {});

export const FormScrollProvider = ({ revealField, children }) => (
  <FormScrollContext value={revealField}>{children}</FormScrollContext>
);

/** Returns revealField(view), which scrolls that view into the visible part of the form. */
export const useRevealField = () => useContext(FormScrollContext);
