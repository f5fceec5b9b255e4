// Offers to restart the desktop app when a new version has been downloaded.
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAccountClient, useNavigationStore } from '../../context/AccountContext';
import { useAppServices } from '../../context/AppContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { ActionButton } from '../common/ActionButton';
import { IconButton } from '../common/IconButton';
import { InlineBanner } from '../common/InlineBanner';

export function UpdatePrompt(): ReactNode {
  const { t } = useAppTranslation();
  const { calls, storage } = useAccountClient();
  const { activateUpdate } = useStore(useAppServices().appShell);
  // A restart would end the call, or lose unsaved work or changes that could not be stored.
  const hasCall = useStore(calls.store, ({ call }) => call !== null);
  const hasUnsavedWork = useStore(useNavigationStore(), ({ unsavedWork }) => unsavedWork.length > 0);
  const { isWriteFailing } = useStore(storage.status);
  const [isDismissed, setIsDismissed] = useState(false);
  if (!activateUpdate || hasCall || hasUnsavedWork || isWriteFailing || isDismissed) return null;
  return (
    <View style={{ paddingTop: 8 }}>
      <InlineBanner icon="sparkles-outline" text={t('settings.update.ready')}>
        <ActionButton isCompact variant="text" label={t('settings.update.action')} onPress={activateUpdate} />
        <IconButton
          icon="close"
          tone="secondary"
          label={t('settings.update.later')}
          onPress={() => setIsDismissed(true)}
        />
      </InlineBanner>
    </View>
  );
}
