// The sign-in screen's notice of a pending invitation. A phone's browser also offers the installed app.
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';
import { useAppServices } from '../../context/AppContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { APP_SCHEME_PREFIX, formatInvitationUrl } from '../../domain/invitation/invitationUrls';
import { ActionButton } from '../common/ActionButton';
import { InlineBanner } from '../common/InlineBanner';

export function InvitationNotice(): ReactNode {
  const { t } = useAppTranslation();
  const { token } = useStore(useAppServices().pendingInvitation);
  if (!token) return null;
  const isPhoneBrowser = Platform.OS === 'web' && /Android|iPhone|iPad/.test(navigator.userAgent);
  return (
    <>
      <InlineBanner icon="mail-open-outline" hasMargin={false} text={t('invitations.signInNotice')} />
      {isPhoneBrowser && (
        <ActionButton
          isCompact
          variant="secondary"
          label={t('invitations.openInApp')}
          onPress={() => window.location.assign(formatInvitationUrl(APP_SCHEME_PREFIX, token))}
        />
      )}
    </>
  );
}
