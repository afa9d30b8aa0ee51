import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

const FormHostContext = createContext();

/**
 * Connects a form to the screen or tablet pane that shows it. A host is
 * { isPane, setIsDirty(boolean), closeForm(), replaceForm(target) }.
 */
export const FormHostProvider = ({ host, children }) => (
  <FormHostContext value={host}>{children}</FormHostContext>
);

export const useFormHost = () => useRequiredContext(FormHostContext, 'FormHostProvider');
