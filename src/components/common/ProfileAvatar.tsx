// A user's picture, or initials on a color that depends only on the id.
import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FONT_STYLES } from '../../config/designTokens';
import { getAvatarFill } from '../../config/identityColors';
import type { PublicProfile } from '../../domain/account/user';
import type { Chat } from '../../domain/conversation/conversation';
import { getNameInitials } from '../../utils/text';
import { AvatarImage } from '../media/AvatarImage';
import { PlainText, PlainView } from './plainElements';
import { ThemedIcon } from './ThemedIcon';

export type AvatarSubject = Omit<PublicProfile, 'handle'>;

export function getChatAvatarSubject({
  id,
  title,
  peer,
  photoKey = null,
}: Pick<Chat, 'id' | 'title' | 'peer'> & Partial<Chat>): AvatarSubject {
  return peer ?? { id, displayName: title, avatarKey: photoKey };
}

export const ProfileAvatar = memo(function ProfileAvatar({
  profile,
  size,
}: {
  profile: AvatarSubject;
  size: number;
}): ReactNode {
  const backgroundColor = getAvatarFill(profile.id);
  const { avatarKey } = profile;
  const initials =
    profile.displayName.trim() === '' ? (
      <ThemedIcon name="person" size={size / 2} tone="inverse" />
    ) : (
      <PlainText allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.36 }]}>
        {getNameInitials(profile.displayName)}
      </PlainText>
    );
  return (
    <PlainView
      aria-hidden
      style={[styles.circle, { width: size, height: size, borderRadius: size / 2, backgroundColor }]}
    >
      {avatarKey ? <AvatarImage key={avatarKey} avatarKey={avatarKey} fallback={initials} /> : initials}
    </PlainView>
  );
});

const styles = StyleSheet.create({
  circle: {
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'rgba(255, 255, 255, 0.5)',
  },
  initials: { color: 'white', ...FONT_STYLES.bold, userSelect: 'none' },
});
