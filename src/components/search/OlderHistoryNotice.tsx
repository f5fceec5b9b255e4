// States that older messages are not on this device, and downloads them on request.
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { loadMissingHistory } from '../../services/search/olderHistory';
import { ActionButton } from '../common/ActionButton';
import { ErrorText } from '../common/ErrorText';
import { InlineBanner } from '../common/InlineBanner';
import { RowFrame } from '../common/RowList';

export function OlderHistoryNotice({ conversationIds, text }: { conversationIds: string[]; text?: string }): ReactNode {
  const { t } = useAppTranslation();
  const missingText = text ?? t('search.olderMissing');
  const client = useAccountClient();
  const isOnline = useIsOnline();
  const { runAction, isPending, errorText } = useAsyncAction();
  const abortControllerRef = useRef<AbortController>(undefined);
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  function toggleLoading(): void {
    if (isPending) return abortControllerRef.current?.abort();
    void runAction(() => {
      abortControllerRef.current = new AbortController();
      return loadMissingHistory(client, conversationIds, abortControllerRef.current.signal);
    });
  }

  return (
    <RowFrame>
      {isOnline ? (
        <InlineBanner
          hasMargin={false}
          icon="cloud-download-outline"
          text={isPending ? t('search.loadingOlder') : missingText}
        >
          <ActionButton
            isCompact
            variant="text"
            label={t(isPending ? 'common.cancel' : 'search.loadOlder')}
            isPending={isPending}
            onPress={toggleLoading}
            style={styles.button}
          />
        </InlineBanner>
      ) : (
        <InlineBanner
          hasMargin={false}
          icon="cloud-offline-outline"
          text={`${missingText}\n${t('chats.olderOffline')}`}
        />
      )}
      {isOnline && <ErrorText text={errorText} />}
    </RowFrame>
  );
}

const styles = StyleSheet.create({ button: { maxWidth: '35%', paddingHorizontal: 4 } });
