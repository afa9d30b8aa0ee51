import { useEffect, useState } from 'react';

/**
 * Resolves the memoised loadValue whenever it changes, or when retryLoad is called. The previous value
 * stays in place until the next one arrives.
 */
export const useAsyncValue = (loadValue) => {
  const [result, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => isCurrent && setResult({ value }),
      (error) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [loadValue, attemptCount]);

  const retryLoad = () => {
    setResult({});
    setAttemptCount(attemptCount + 1);
  };

  return { ...result, retryLoad };
};
