// Two sample bubbles on the chosen background.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BOX_SHADOW, CORNER_RADIUS } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { GradientView } from '../common/GradientView';
import { ThemedText } from '../common/ThemedText';

export function AppearancePreview(): ReactNode {
  const { t } = useAppTranslation();
  const { background, bevel, incomingFill, outgoingFill } = usePalette();
  return (
    <View style={[styles.frame, bevel]}>
      <GradientView colors={background} style={styles.messages}>
        <GradientView colors={incomingFill} style={[styles.bubble, styles.incoming]}>
          <ThemedText tone="inverse">{t('settings.appearance.sampleIncoming')}</ThemedText>
        </GradientView>
        <View style={[styles.bubble, styles.outgoing, { backgroundColor: outgoingFill }]}>
          <ThemedText>{t('settings.appearance.sampleOutgoing')}</ThemedText>
        </View>
      </GradientView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: CORNER_RADIUS.card, overflow: 'hidden' },
  messages: { minHeight: 160, justifyContent: 'center', gap: 14, padding: 16 },
  bubble: {
    maxWidth: '80%',
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: CORNER_RADIUS.row,
    boxShadow: BOX_SHADOW.low,
  },
  incoming: { alignSelf: 'flex-start', borderBottomLeftRadius: 4 },
  outgoing: { alignSelf: 'flex-end', borderBottomRightRadius: 4 },
});
