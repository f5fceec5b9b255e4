// The user's contact links, grouped by relation and sorted by name.
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import {
  applyNickname,
  getContactLinkId,
  getContactRelation,
  getPeerProfile,
  type ContactRelation,
} from '../domain/account/contactLinks';
import type { PublicProfile } from '../domain/account/user';
import { useRecord } from './useRecord';

export function useContactEntries(): Record<ContactRelation, PublicProfile[]> {
  const { contacts, messaging, userId } = useAccountClient();
  const nicknames = useStore(messaging.nicknames);
  const { language } = useAppTranslation().i18n;
  const links = useStore(contacts.links, (state) => state.records);
  return useMemo(() => {
    const entries: Record<ContactRelation, PublicProfile[]> = {
      none: [],
      contact: [],
      incoming: [],
      outgoing: [],
      blocked: [],
    };
    for (const link of links.values())
      entries[getContactRelation(link, userId)].push(applyNickname(getPeerProfile(link, userId), nicknames));
    const collator = new Intl.Collator(language);
    for (const profiles of Object.values(entries))
      profiles.sort((left, right) => collator.compare(left.displayName, right.displayName));
    return entries;
  }, [links, nicknames, userId, language]);
}

export function useContactRelation(peerId: string | undefined): ContactRelation {
  const { contacts, userId } = useAccountClient();
  return getContactRelation(useRecord(contacts.links, getContactLinkId(userId, peerId ?? '')), userId);
}
