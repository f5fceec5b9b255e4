// The install and keyboard shortcuts rows under Me, on desktop.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LAYOUT } from '../../config/designTokens';
import { useAppServices } from '../../context/AppContext';
import { useOverlays } from '../../hooks/useOverlays';
import { SectionLabel } from '../common/SectionLabel';
import { SettingsRow } from '../common/SettingsRow';
import { ThemedText } from '../common/ThemedText';
import { ShortcutList } from './ShortcutList';

export function DesktopAppRows(): ReactNode {
  const { t } = useTranslation();
  const { openSheet, runWithErrorToast } = useOverlays();
  const { isInstalled, promptInstall } = useStore(useAppServices().appShell);

  function showInstallSteps(): void {
    openSheet({
      title: t('settings.install.title'),
      renderContent: () => (
        <ThemedText style={{ padding: LAYOUT.formGutter }}>{t('settings.install.steps')}</ThemedText>
      ),
    });
  }

  return (
    <>
      <SectionLabel text={t('settings.desktopSection')} />
      {!isInstalled && (
        <SettingsRow
          icon="desktop-outline"
          label={t('settings.install.title')}
          description={t('settings.install.description')}
          onPress={() => runWithErrorToast(promptInstall ?? showInstallSteps)}
        />
      )}
      <SettingsRow
        icon="keypad-outline"
        label={t('settings.shortcuts.title')}
        onPress={() => openSheet({ title: t('settings.shortcuts.title'), renderContent: () => <ShortcutList /> })}
      />
    </>
  );
}
