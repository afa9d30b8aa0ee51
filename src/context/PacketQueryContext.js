import { createContext, useEffect, useMemo, useState } from 'react';

import { useEntitlement } from './StoresContext';
import { useRequiredContext } from './useRequiredContext';
import { EMPTY_FILTERS, restrictFilters } from '../domain/filters';

const SEARCH_DEBOUNCE_MS = 200;

// The typed text has its own context, so that a keystroke does not render the lists again.
const SearchTextContext = createContext();
const PacketQueryContext = createContext();

/** Holds the search and the filters that the Active and Archived tabs share. */
export const PacketQueryProvider = ({ children }) => {
  const { tier } = useEntitlement();
  const [searchText, setSearchText] = useState('');
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(EMPTY_FILTERS);

  useEffect(() => {
    const timeout = setTimeout(() => setQuery(searchText.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [searchText]);

  const search = useMemo(() => ({ searchText, setSearchText }), [searchText]);
  const packetQuery = useMemo(
    () => ({
      query,
      filters: restrictFilters(filters, tier),
      setFilters,
      clearQuery: () => {
        setSearchText('');
        setQuery('');
        setFilters(EMPTY_FILTERS);
      },
    }),
    [query, filters, tier],
  );

  return (
    <PacketQueryContext value={packetQuery}>
      <SearchTextContext value={search}>{children}</SearchTextContext>
    </PacketQueryContext>
  );
};

export const useSearchText = () => useRequiredContext(SearchTextContext, 'PacketQueryProvider');
export const usePacketQuery = () => useRequiredContext(PacketQueryContext, 'PacketQueryProvider');
