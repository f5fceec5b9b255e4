// A person's profile, with the actions that the contact link allows.
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { applyNickname, getContactLinkId, isDeletedProfile } from '../../domain/account/contactLinks';
import type { PublicProfile } from '../../domain/account/user';
import { useCallStarter } from '../../hooks/useCallStarter';
import { useContactRelation } from '../../hooks/useContactEntries';
import { getHandleText, getProfileName } from '../../i18n/profileText';
import { ActionTile, TileRow } from '../common/ActionTile';
import { IdentityHeader } from '../common/IdentityHeader';
import { InlineBanner } from '../common/InlineBanner';
import { ContactActionButton } from '../contacts/ContactActionButton';
import { NicknameRow } from './NicknameRow';
import { SafetyRows } from './SafetyRows';

interface PersonProfileProps {
  profile: PublicProfile;
  onOpenChat(conversationId: string): void;
  /** Runs before a call starts. */
  onCall?(): void;
  /** Further rows. */
  children?: ReactNode;
}

function RelationActions({ profile: { id }, onOpenChat, onCall }: PersonProfileProps): ReactNode {
  const { t } = useAppTranslation();
  const { userId } = useAccountClient();
  const startCall = useCallStarter();

  function callPerson(): void {
    onCall?.();
    void startCall(id);
  }

  switch (useContactRelation(id)) {
    case 'none':
      return <ContactActionButton peerId={id} action="request" />;
    case 'outgoing':
      return (
        <>
          <InlineBanner icon="time-outline" hasMargin={false} text={t('contacts.requestSent')} />
          <ContactActionButton peerId={id} action="cancel" />
        </>
      );
    case 'incoming':
      return (
        <>
          <ContactActionButton peerId={id} action="accept" />
          <ContactActionButton peerId={id} action="decline" />
        </>
      );
    case 'contact':
      return (
        <>
          <TileRow>
            <ActionTile
              icon="chatbubble-outline"
              label={t('contacts.message')}
              onPress={() => onOpenChat(getContactLinkId(userId, id))}
            />
            <ActionTile icon="call-outline" label={t('calls.call')} onPress={callPerson} />
          </TileRow>
          <NicknameRow peerId={id} />
        </>
      );
    case 'blocked':
      return null;
  }
}

export function PersonProfile({ children, ...props }: PersonProfileProps): ReactNode {
  const { t } = useAppTranslation();
  const { messaging, userId } = useAccountClient();
  const profile = applyNickname(props.profile, useStore(messaging.nicknames));
  return (
    <>
      <IdentityHeader subject={profile} title={getProfileName(profile, t)} subtitle={getHandleText(profile, t)} />
      {profile.id === userId && <InlineBanner icon="person-outline" hasMargin={false} text={t('contacts.ownHandle')} />}
      {profile.id !== userId && !isDeletedProfile(profile) && (
        <>
          <RelationActions {...props} />
          {children}
          <SafetyRows person={profile} />
        </>
      )}
    </>
  );
}
