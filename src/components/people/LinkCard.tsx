// An invitation's QR code and address, with the ways to pass it on.
import type { ReactNode } from 'react';
import { Platform, Share, StyleSheet } from 'react-native';
import { useAppServices } from '../../context/AppContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { formatInvitationUrl } from '../../domain/invitation/invitationUrls';
import { useCopyText } from '../../hooks/useCopyText';
import { useOverlays } from '../../hooks/useOverlays';
import { ActionTile, TileRow } from '../common/ActionTile';
import { ThemedText } from '../common/ThemedText';
import { useChatPicker } from '../conversation/useChatPicker';
import { QrCode } from './QrCode';

async function shareUrl(url: string): Promise<void> {
  try {
    // Android ignores `url`.
    await Share.share(Platform.OS === 'android' ? { message: url } : { url });
  } catch (error) {
    // A browser reports a dismissed share sheet as an error.
    if ((error as Error).name !== 'AbortError') throw error;
  }
}

export function LinkCard({ token, helpText }: { token: string; helpText: string }): ReactNode {
  const { t } = useAppTranslation();
  const url = formatInvitationUrl(useAppServices().adapters.operator.appUrl, token);
  const copyText = useCopyText();
  const openChatPicker = useChatPicker();
  const { runWithErrorToast } = useOverlays();
  return (
    <>
      <QrCode text={url} label={t('invitations.qrCode')} />
      <ThemedText selectable testID="invitation-url" variant="detail" tone="accent" style={styles.text}>
        {url}
      </ThemedText>
      <ThemedText variant="help" tone="secondary" style={styles.text}>
        {helpText}
      </ThemedText>
      <TileRow>
        <ActionTile icon="copy-outline" label={t('invitations.copyLink')} onPress={() => copyText(url)} />
        {(Platform.OS !== 'web' || 'share' in navigator) && (
          <ActionTile
            icon="share-outline"
            label={t('media.share')}
            onPress={() => runWithErrorToast(() => shareUrl(url))}
          />
        )}
        <ActionTile
          icon="paper-plane-outline"
          label={t('messages.sendToChat')}
          onPress={() => openChatPicker(t('messages.sendToChat'), [{ kind: 'text', body: url }])}
        />
      </TileRow>
    </>
  );
}

const styles = StyleSheet.create({ text: { textAlign: 'center' } });
