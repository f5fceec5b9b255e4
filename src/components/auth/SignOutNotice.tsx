// Says why the sign-in screen is shown, unless the user chose Sign out.
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppServices } from '../../context/AppContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { InlineBanner } from '../common/InlineBanner';

export function SignOutNotice(): ReactNode {
  const { t } = useAppTranslation();
  const reason = useStore(useAppServices().session.store, (state) => state.status === 'signedOut' && state.reason);
  if (!reason) return null;
  const text = t(reason === 'unknown' ? 'common.errors.signedOut' : `auth.signOutReasons.${reason}`);
  return <InlineBanner icon="log-out-outline" text={text} hasMargin={false} />;
}
