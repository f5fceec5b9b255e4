// A large avatar above a name, a subtitle and a description: the top of a profile or a group's info.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { renderLinkedText } from './renderLinkedText';
import { ProfileAvatar, type AvatarSubject } from './ProfileAvatar';
import { ThemedText } from './ThemedText';

interface IdentityHeaderProps {
  subject: AvatarSubject;
  /** The default is the subject's `displayName`. */
  title?: string;
  subtitle: string;
  description?: string;
}

export function IdentityHeader({
  subject,
  title = subject.displayName,
  subtitle,
  description,
}: IdentityHeaderProps): ReactNode {
  return (
    <View style={styles.header}>
      <ProfileAvatar profile={subject} size={96} />
      <ThemedText selectable variant="title" style={[styles.text, styles.spaced]}>
        {title}
      </ThemedText>
      <ThemedText selectable variant="help" tone="secondary" style={styles.text}>
        {subtitle}
      </ThemedText>
      {description ? (
        <ThemedText selectable style={[styles.text, styles.spaced]}>
          {renderLinkedText(description)}
        </ThemedText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingVertical: 12 },
  text: { maxWidth: '100%', textAlign: 'center' },
  spaced: { marginTop: 8 },
});
