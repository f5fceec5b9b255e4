// A link inside a Text. Only http, https and mailto links open. An invitation to this deployment opens inside the app.
import type { ReactNode } from 'react';
import { Linking, Platform, StyleSheet, Text, type GestureResponderEvent } from 'react-native';
import { useAppServices } from '../../context/AppContext';
import { parseInvitationToken } from '../../domain/invitation/invitationUrls';
import { isOpenableUrl } from '../../utils/links';

export function TextLink({ url, children }: { url: string; children: ReactNode }): ReactNode {
  const { adapters, pendingInvitation } = useAppServices();
  if (!isOpenableUrl(url)) return children;
  const token = parseInvitationToken(url, adapters.operator.appUrl);
  const linkProps = Platform.select<object>({
    web: { href: url, dir: 'auto', hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } },
    default: { onPress: () => Linking.openURL(url).catch((error: unknown) => adapters.reportError('openURL', error)) },
  });

  function openInvitation(event: GestureResponderEvent): void {
    event.preventDefault();
    pendingInvitation.setState({ token });
  }

  return (
    <Text role="link" {...linkProps} {...(token && { onPress: openInvitation })} style={styles.link}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
