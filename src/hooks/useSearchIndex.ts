// A search index that lives as long as the calling component.
import { useEffect, useMemo, useReducer } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../context/AccountContext';
import { createSearchIndex, type SearchIndexState } from '../services/search/searchIndex';

export function useSearchIndex(conversationId: string | undefined): SearchIndexState & { rebuildIndex(): void } {
  const client = useAccountClient();
  const index = useMemo(() => createSearchIndex(client, conversationId), [client, conversationId]);
  const [attemptCount, rebuildIndex] = useReducer((count: number) => count + 1, 1);
  useEffect(() => index.startIndexing(), [index, attemptCount]);
  return { ...useStore(index), rebuildIndex };
}
