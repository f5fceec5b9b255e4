// The avatar beside a group message, which opens its sender's profile.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import type { PublicProfile } from '../../domain/account/user';
import { useOverlays } from '../../hooks/useOverlays';
import { getProfileName } from '../../i18n/profileText';
import { PressableSurface } from '../common/PressableSurface';
import { ProfileAvatar } from '../common/ProfileAvatar';
import { MemberProfile } from '../people/lazyPeopleViews';

export const SENDER_AVATAR_SIZE = 32;

export function SenderAvatar({ conversationId, sender }: { conversationId: string; sender: PublicProfile }): ReactNode {
  const { t } = useAppTranslation();
  const { openSheet } = useOverlays();
  const openProfile = (): void =>
    openSheet({
      title: t('contacts.profileTitle'),
      renderContent: (closeSheet) => (
        <MemberProfile conversationId={conversationId} memberId={sender.id} onClose={closeSheet} />
      ),
    });
  return (
    <PressableSurface
      aria-label={t('contacts.profileOf', { name: getProfileName(sender, t) })}
      onPress={openProfile}
      style={styles.button}
    >
      <ProfileAvatar profile={sender} size={SENDER_AVATAR_SIZE} />
    </PressableSurface>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    top: -4,
    left: -LAYOUT.touchTarget,
    padding: (LAYOUT.touchTarget - SENDER_AVATAR_SIZE) / 2,
    borderRadius: CORNER_RADIUS.pill,
  },
});
