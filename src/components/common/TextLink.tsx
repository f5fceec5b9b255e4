// A link inside a Text. Only http, https and mailto links open.
import type { ReactNode } from 'react';
import { Linking, Platform, StyleSheet, Text } from 'react-native';
import { reportError } from '../../services/platform/errorReporter';
import { isOpenableUrl } from '../../utils/links';

export function TextLink({ url, children }: { url: string; children: ReactNode }): ReactNode {
  if (!isOpenableUrl(url)) return children;
  const linkProps = Platform.select<object>({
    web: { href: url, dir: 'auto', hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } },
    default: { onPress: () => Linking.openURL(url).catch((error: unknown) => reportError('openURL', error)) },
  });
  return (
    <Text role="link" {...linkProps} style={styles.link}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
