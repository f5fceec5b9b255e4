// The header title of a private or shared note, above its save status.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemedText } from '../common/ThemedText';

export function NoteScreenTitle({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <View style={styles.title}>
      <ThemedText role="heading" variant="header">
        {title}
      </ThemedText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ title: { flex: 1, paddingLeft: 4 } });
