// The placeholder or poster from a message, which fills its parent, on phones.
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { InlinePreviewProps } from './mediaProps';

export function InlinePreview({ uri, isBlurred }: InlinePreviewProps): ReactNode {
  // A cache would keep it after a recall.
  return (
    <Image
      testID="inline-preview"
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="none"
      contentFit="cover"
      blurRadius={isBlurred ? 1 : 0}
      style={StyleSheet.absoluteFill}
    />
  );
}
