// What a list shows when it has no rows, or while it loads.
import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { IconName } from '../../types/overlays';
import { ThemedIcon } from './ThemedIcon';
import { ThemedText } from './ThemedText';
import { useIsShortWindow } from './useIsShortWindow';

export function EmptyState({
  icon,
  text,
  children,
}: {
  icon: IconName;
  text: string;
  children?: ReactNode;
}): ReactNode {
  const paddingTop = useIsShortWindow() ? 16 : 72;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.frame}
      contentContainerStyle={[styles.container, { paddingTop }]}
    >
      <ThemedIcon name={icon} size={52} />
      <ThemedText tone="secondary" style={styles.text}>
        {text}
      </ThemedText>
      {children}
    </ScrollView>
  );
}

export function LoadingState(): ReactNode {
  const { t } = useAppTranslation();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={usePalette().text.accent} style={styles.indicator} />
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0 },
  container: { alignItems: 'center', gap: 12, paddingBottom: 24, paddingHorizontal: 28 },
  text: { textAlign: 'center', maxWidth: 360 },
  indicator: { padding: 24 },
});
