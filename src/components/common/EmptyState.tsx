// What a list shows when it has no rows, or while it loads.
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { IconName } from '../../types/overlays';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';

export function EmptyState({
  icon,
  text,
  children,
}: {
  icon: IconName;
  text: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <View style={styles.container}>
      <ThemedIcon name={icon} size={52} />
      <ThemedText tone="secondary" style={styles.text}>
        {text}
      </ThemedText>
      {children}
    </View>
  );
}

export function LoadingState(): ReactNode {
  const { t } = useAppTranslation();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={usePalette().text.accent} style={styles.indicator} />
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 12, paddingTop: 72, paddingBottom: 24, paddingHorizontal: 28 },
  text: { textAlign: 'center', maxWidth: 360 },
  indicator: { padding: 24 },
});
