// The notification permission and settings of this device.
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { useStore } from 'zustand';
import { ActionButton } from '../components/common/ActionButton';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { InlineBanner } from '../components/common/InlineBanner';
import { ScrollColumn } from '../components/common/ScrollColumn';
import { SettingsRow } from '../components/common/SettingsRow';
import { ThemedText } from '../components/common/ThemedText';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { useOverlays } from '../hooks/useOverlays';
import { canShowSystemNotifications } from '../services/push/notificationState';

export function NotificationOptionsScreen(): ReactNode {
  const { t } = useAppTranslation();
  const { store, enableNotifications, updateSettings } = useAccountClient().notifications;
  const { runWithErrorToast } = useOverlays();
  const state = useStore(store);
  const isEnabled = canShowSystemNotifications(state);
  const isDenied = state.permission === 'denied';
  const isDesktop = Platform.OS === 'web';
  const { showsPreviews, staysConnected = false } = state.settings;
  return (
    <DetailScreenLayout title={t('notifications.title')}>
      <ScrollColumn>
        {isDenied && (
          <InlineBanner
            hasMargin={false}
            icon="notifications-off-outline"
            text={t(isDesktop ? 'notifications.deniedInBrowser' : 'notifications.deniedOnPhone')}
          />
        )}
        {isDenied && !isDesktop && (
          <ActionButton
            label={t('calls.openSettings')}
            onPress={() => runWithErrorToast(() => Linking.openSettings())}
          />
        )}
        <SettingsRow
          icon="notifications-outline"
          label={t('notifications.enable')}
          description={t('notifications.enableHelp')}
          isChecked={isEnabled}
          disabled={isDenied}
          onPress={() =>
            runWithErrorToast(() => (isEnabled ? updateSettings({ isEnabled: false }) : enableNotifications()))
          }
        />
        <SettingsRow
          icon="eye-outline"
          label={t('notifications.previews')}
          description={t('notifications.previewsHelp')}
          isChecked={showsPreviews}
          onPress={() => runWithErrorToast(() => updateSettings({ showsPreviews: !showsPreviews }))}
        />
        {Platform.OS === 'android' && (
          <SettingsRow
            icon="sync-outline"
            label={t('notifications.stayConnected')}
            description={t('notifications.stayConnectedHelp')}
            isChecked={isEnabled && staysConnected}
            disabled={!isEnabled}
            onPress={() => runWithErrorToast(() => updateSettings({ staysConnected: !staysConnected }))}
          />
        )}
        <ThemedText variant="help" tone="secondary" style={{ padding: 4 }}>
          {t('notifications.scopeHelp')}
        </ThemedText>
      </ScrollColumn>
    </DetailScreenLayout>
  );
}
