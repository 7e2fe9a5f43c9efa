import type { ResponseOf } from '@dayring/core/api/contract';
import { listClansContract } from '@dayring/core/arena/clanContracts';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useArenaQuery } from './useArenaQuery';

const DEBOUNCE_DELAY_MS = 300;

export function useClanSearch(text: string): UseQueryResult<ResponseOf<typeof listClansContract>> {
  const [query, setQuery] = useState(text);
  useEffect(() => {
    const timeout = setTimeout(() => setQuery(text.trim()), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [text]);
  return useArenaQuery(listClansContract, { query }, { shouldKeepPreviousData: true });
}
