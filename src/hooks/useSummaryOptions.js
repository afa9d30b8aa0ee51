import { useState } from 'react';

import { useEntitlement, useSettings } from '../context/StoresContext';
import { resolveLayout } from '../domain/tier';

/** Holds the layout and the sensitive-notes toggle. Both start from Settings at each mount. */
export const useSummaryOptions = () => {
  const { tier } = useEntitlement();
  const { defaultLayout, includeSensitiveDefault } = useSettings();
  const [layout, setLayout] = useState(defaultLayout);
  const [includeSensitive, setIncludeSensitive] = useState(includeSensitiveDefault);

  return { layout: resolveLayout(tier, layout), setLayout, includeSensitive, setIncludeSensitive };
};
