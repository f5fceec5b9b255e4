// The row of Contact Info and Group Info that opens the chat's media, files and links.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SettingsRow } from '../common/SettingsRow';

export function SharedMediaSection({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useAppTranslation();
  const { pushDetail } = useAppNavigation();
  return (
    <SettingsRow
      hasChevron
      icon="images-outline"
      label={t('media.browser.title')}
      onPress={() => pushDetail('ChatMedia', { conversationId })}
    />
  );
}
