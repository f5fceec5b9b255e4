// User text with tappable http, https and mailto links.
import { find } from 'linkifyjs';
import type { ReactNode } from 'react';
import { Linking, Platform, StyleSheet, Text } from 'react-native';
import { isOpenableUrl } from '../../utils/links';

/** Every link has a dot or a colon inside a word. Other text skips the tokenizer and its start-up cost. */
const LINK_CANDIDATE_PATTERN = /\S[.:][^\s.\d]|\/\/\S/;

export function TextLink({ url, children }: { url: string; children: ReactNode }): ReactNode {
  if (!isOpenableUrl(url)) return children;
  const linkProps = Platform.select<object>({
    web: { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } },
    default: { onPress: () => Linking.openURL(url).catch((error: unknown) => console.warn('openURL failed', error)) },
  });
  return (
    <Text role="link" {...linkProps} style={styles.link}>
      {children}
    </Text>
  );
}

/** Render it inside a Text. */
export function LinkedText({ text }: { text: string }): ReactNode {
  const links = LINK_CANDIDATE_PATTERN.test(text) ? find(text, { defaultProtocol: 'https' }) : [];
  const parts = links.flatMap(({ start, href, value }, index) => [
    text.slice(links[index - 1]?.end ?? 0, start),
    <TextLink key={start} url={href}>
      {value}
    </TextLink>,
  ]);
  return [...parts, text.slice(links.at(-1)?.end ?? 0)];
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
