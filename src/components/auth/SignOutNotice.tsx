// Shows why the sign-in screen is shown, unless the user chose Sign out.
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAppServices } from '../../context/AppContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { InlineBanner } from '../common/InlineBanner';

const ERROR_KEYS = { unknown: 'common.errors.signedOut', suspended: 'safety.errors.suspended' } as const;

export function SignOutNotice(): ReactNode {
  const { t } = useAppTranslation();
  const reason = useStore(useAppServices().session.store, (state) => state.status === 'signedOut' && state.reason);
  if (!reason) return null;
  const text = t(reason === 'unknown' || reason === 'suspended' ? ERROR_KEYS[reason] : `auth.signOutReasons.${reason}`);
  return <InlineBanner icon="log-out-outline" text={text} hasMargin={false} />;
}
