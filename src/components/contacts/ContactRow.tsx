// A person, with the actions that the contact link allows.
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { getContactLinkId } from '../../domain/account/contactLinks';
import type { PublicProfile } from '../../domain/account/user';
import { useBlockConfirmation } from '../../hooks/useBlockConfirmation';
import { useCallStarter } from '../../hooks/useCallStarter';
import { useChatOpener } from '../../hooks/useChatOpener';
import { useContactRelation } from '../../hooks/useContactEntries';
import { GlassCard } from '../common/GlassCard';
import { IconButton } from '../common/IconButton';
import { PressableCard } from '../common/PressableCard';
import { ProfileSummary } from '../common/ProfileSummary';
import { recoverFocus } from '../common/screenFocus';
import { ContactActionButton } from './ContactActionButton';

export function ContactRow({ profile }: { profile: PublicProfile }): ReactNode {
  const { t } = useAppTranslation();
  const { userId } = useAccountClient();
  const openerProps = useChatOpener(getContactLinkId(userId, profile.id));
  const confirmBlock = useBlockConfirmation();
  const startCall = useCallStarter();
  const relation = useContactRelation(profile.id);
  const rowRef = useRef<View>(null);
  const focusedProfileIdRef = useRef<string>(undefined);
  // A changed relation removes the button that had the focus.
  useEffect(() => {
    const hadFocus = focusedProfileIdRef.current === profile.id;
    focusedProfileIdRef.current = undefined;
    if (hadFocus) recoverFocus(rowRef.current);
  }, [profile.id, relation]);

  if (relation === 'contact') {
    return (
      <View style={styles.contact}>
        <PressableCard ref={rowRef} testID="contact-row" {...openerProps} style={styles.contactCard}>
          <ProfileSummary profile={profile} />
        </PressableCard>
        {/* A sibling, because a button cannot contain another. */}
        <IconButton
          variant="primary"
          icon="call"
          label={t('calls.callName', { name: profile.displayName })}
          onPress={() => startCall(profile.id)}
          style={styles.callButton}
        />
      </View>
    );
  }

  const isOwnProfile = profile.id === userId;
  const requestDetail = relation === 'outgoing' ? t('contacts.requestSent') : undefined;
  return (
    // The key resets a button's pending state when the list recycles the row.
    <GlassCard
      key={profile.id}
      ref={rowRef}
      testID="contact-row"
      tabIndex={-1}
      onFocus={() => (focusedProfileIdRef.current = profile.id)}
      style={styles.card}
    >
      <ProfileSummary profile={profile} detail={isOwnProfile ? t('contacts.ownHandle') : requestDetail}>
        {relation === 'none' && !isOwnProfile && <ContactActionButton peerId={profile.id} action="request" />}
        {relation === 'blocked' && <ContactActionButton peerId={profile.id} action="unblock" />}
        {relation === 'incoming' && (
          <IconButton
            icon="ban-outline"
            tone="destructive"
            label={t('contacts.block')}
            onPress={() => confirmBlock(profile)}
          />
        )}
      </ProfileSummary>
      {relation === 'outgoing' && <ContactActionButton peerId={profile.id} action="cancel" />}
      {relation === 'incoming' && (
        <View style={styles.actions}>
          <ContactActionButton peerId={profile.id} action="decline" style={styles.action} />
          <ContactActionButton peerId={profile.id} action="accept" style={styles.action} />
        </View>
      )}
    </GlassCard>
  );
}

const styles = StyleSheet.create({
  contact: { justifyContent: 'center' },
  contactCard: { paddingRight: 68 },
  callButton: { position: 'absolute', right: 14 },
  card: { gap: 10, paddingVertical: 10 },
  actions: { flexDirection: 'row', gap: 10 },
  action: { flex: 1 },
});
