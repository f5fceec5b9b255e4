// Looks up a handle once typing pauses.
import { useEffect, useState } from 'react';
import { useAccountClient } from '../context/AccountContext';
import type { PublicProfile } from '../domain/account/user';
import { handleSchema } from '../domain/common/inputSchemas';
import { useIsOnline } from './useIsOnline';

const SEARCH_DELAY_MS = 350;

type SearchResult =
  | { status: 'done'; handle: string; profile: PublicProfile | null }
  | { status: 'failed'; handle: string; error: unknown };
export type HandleSearch = { status: 'idle' | 'invalid' | 'pending' } | SearchResult;

export function useHandleSearch(query: string): HandleSearch {
  const { contacts } = useAccountClient();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<SearchResult>();
  const handle = handleSchema.safeParse(query).data;

  useEffect(() => {
    if (!handle) return;
    let isCurrent = true;
    const timer = setTimeout(() => {
      contacts.findUser(handle).then(
        (profile) => isCurrent && setResult({ status: 'done', handle, profile }),
        (error: unknown) => isCurrent && setResult({ status: 'failed', handle, error }),
      );
    }, SEARCH_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [contacts, handle, isOnline]);

  if (!handle) return { status: query.trim() === '' ? 'idle' : 'invalid' };
  return result?.handle === handle ? result : { status: 'pending' };
}
