// The app's mark and name, above a card when it has content.
import type { PropsWithChildren, ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BOX_SHADOW, CORNER_RADIUS, LAYOUT } from '../../config/designTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { GlassCard } from './GlassCard';
import { ScrollColumn } from './ScrollColumn';
import { ThemedText } from './ThemedText';
import { useIsShortForText } from './useTextScale';

export function BrandMark(): ReactNode {
  const { t } = useAppTranslation();
  return (
    <View style={styles.brand}>
      <View aria-hidden style={styles.markFrame}>
        <Image source={require('../../../assets/mark.png')} style={styles.mark} />
      </View>
      <ThemedText variant="display">{t('common.appName')}</ThemedText>
      <ThemedText variant="help" tone="secondary" style={styles.tagline}>
        {t('common.tagline')}
      </ThemedText>
    </View>
  );
}

export function BrandPanel({
  title,
  helpText,
  hasMark = true,
  children,
}: PropsWithChildren<{ title: string; helpText: string; hasMark?: boolean }>): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const isShortWindow = useIsShortForText();
  return (
    <ScrollColumn
      role="main"
      contentContainerStyle={[styles.content, { paddingTop: top + 24, paddingBottom: bottom + 48 }]}
    >
      {hasMark && !isShortWindow && <BrandMark />}
      <GlassCard style={styles.card}>
        <View style={styles.heading}>
          <ThemedText role="heading" variant="title">
            {title}
          </ThemedText>
          <ThemedText variant="help" tone="secondary">
            {helpText}
          </ThemedText>
        </View>
        {children}
      </GlassCard>
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', maxWidth: 440, gap: 28, paddingHorizontal: LAYOUT.formGutter },
  brand: { alignItems: 'center' },
  markFrame: { borderRadius: 26, marginBottom: 12, boxShadow: BOX_SHADOW.medium },
  mark: { width: 104, height: 104, borderRadius: 26 },
  tagline: { textAlign: 'center' },
  card: { borderRadius: CORNER_RADIUS.card, padding: 22, gap: 16 },
  heading: { gap: 4 },
});
