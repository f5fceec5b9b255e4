// A local image that fills its parent, on phones.
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { StoredImageProps } from './mediaProps';

export function StoredImage({ uri, fit, label, isTopAligned, onError }: StoredImageProps): ReactNode {
  // A disk cache would keep copies that Storage neither counts nor clears.
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      cachePolicy="memory"
      contentFit={fit}
      contentPosition={isTopAligned ? 'top' : 'center'}
      accessible={Boolean(label)}
      alt={label}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
