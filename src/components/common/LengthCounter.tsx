// The length of a text, shown once it nears its limit.
import { useDeferredValue, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import { measureText, type TextLimit } from '../../utils/text';
import { ThemedText } from './ThemedText';

const VISIBLE_FRACTION = 0.8;

export function LengthCounter({ text, limit }: { text: string; limit: TextLimit }): ReactNode {
  const { t } = useAppTranslation();
  const deferredText = useDeferredValue(text);
  const threshold = limit.maxGraphemes * VISIBLE_FRACTION;
  const length = useMemo(
    () => (deferredText.length < threshold ? 0 : measureText(deferredText, limit)),
    [deferredText, limit, threshold],
  );
  if (length < threshold) return null;
  return (
    <ThemedText
      variant="detail"
      tone={length > limit.maxGraphemes ? 'destructive' : 'secondary'}
      style={styles.counter}
    >
      {t('common.lengthCounter', { length, limit: limit.maxGraphemes })}
    </ThemedText>
  );
}

const styles = StyleSheet.create({ counter: { marginLeft: 'auto' } });
