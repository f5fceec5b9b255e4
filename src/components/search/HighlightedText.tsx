// An excerpt with its matches marked. It renders inside a ThemedText.
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { LIGHT_PALETTE, PRIMARY_GRADIENT } from '../../config/designTokens';
import { buildSnippet } from '../../utils/searchSnippet';

export function HighlightedText({ text, terms }: { text: string; terms: string[] }): ReactNode {
  return buildSnippet(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} testID="search-match" style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const styles = StyleSheet.create({
  match: { color: LIGHT_PALETTE.text.inverse, backgroundColor: PRIMARY_GRADIENT[0], borderRadius: 3 },
});
