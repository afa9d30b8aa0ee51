import { createContext, useMemo, useState } from 'react';

import { useRequiredContext } from './useRequiredContext';

const CurrentPromptContext = createContext();
const PromptsContext = createContext();

export const PromptProvider = ({ children }) => {
  const [currentPrompt, setCurrentPrompt] = useState(null);

  const prompts = useMemo(() => {
    const openPrompt = (type, props) =>
      new Promise((resolve) => {
        const handleAnswer = (answer) => {
          setCurrentPrompt(null);
          resolve(answer);
        };
        setCurrentPrompt({ type, props, onAnswer: handleAnswer });
      });

    return {
      requestConfirmation: (props) => openPrompt('confirmation', props),
      offerUpgrade: (props) => openPrompt('upgrade', props),
    };
  }, []);

  return (
    <PromptsContext value={prompts}>
      <CurrentPromptContext value={currentPrompt}>{children}</CurrentPromptContext>
    </PromptsContext>
  );
};

export const useCurrentPrompt = () => useRequiredContext(CurrentPromptContext, 'PromptProvider');

/**
 * Returns the app-wide prompts. requestConfirmation takes ConfirmationSheet's props and resolves to
 * true, false or, if dismissed, undefined. offerUpgrade takes UpgradeSheet's props and resolves
 * when the sheet closes.
 */
export const usePrompts = () => useRequiredContext(PromptsContext, 'PromptProvider');
