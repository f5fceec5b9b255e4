// An avatar beside a name and a line of detail: the content of every row that shows a person.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { PlainView } from './plainElements';
import { ProfileAvatar, type AvatarSubject } from './ProfileAvatar';
import { ThemedText } from './ThemedText';

interface ProfileSummaryProps {
  profile: AvatarSubject & { handle?: string };
  /** Follows the handle. */
  detail?: string;
  avatarSize?: number;
  children?: ReactNode;
}

export function ProfileSummary({ profile, detail, avatarSize = 44, children }: ProfileSummaryProps): ReactNode {
  return (
    <PlainView style={styles.row}>
      <ProfileAvatar profile={profile} size={avatarSize} />
      <PlainView style={styles.text}>
        <ThemedText variant="strong" numberOfLines={2}>
          {profile.displayName}
        </ThemedText>
        <ThemedText variant="detail" tone="secondary" numberOfLines={2}>
          {[profile.handle && `@${profile.handle}`, detail].filter(Boolean).join(' · ')}
        </ThemedText>
      </PlainView>
      {children}
    </PlainView>
  );
}

const styles = StyleSheet.create({
  // A labelled button moves to a second line before the name gets too narrow to read.
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: 12 },
  text: { flexGrow: 1, width: 80 },
});
