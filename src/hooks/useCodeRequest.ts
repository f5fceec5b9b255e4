// The stored request for an e-mail code.
import { useEffect, useState } from 'react';
import { useAppServices } from '../context/AppContext';
import { useAppTranslation } from '../context/TranslationContext';
import type { CodePurpose } from '../domain/account/accountCallables';
import { readCodeRequest, sendCodeRequest, writeCodeRequest, type CodeRequest } from '../services/auth/codeRequests';

export interface CodeRequestControls {
  request: CodeRequest;
  requestCode(email: string): Promise<void>;
  discardCode(): Promise<void>;
}

/** `undefined` until the stored request has loaded. */
export function useCodeRequest(purpose: CodePurpose): CodeRequestControls | undefined {
  const { adapters, session } = useAppServices();
  const { i18n } = useAppTranslation();
  const [request, setRequest] = useState<CodeRequest>();
  useEffect(() => void readCodeRequest(adapters, purpose).then(setRequest), [adapters, purpose]);

  async function replaceRequest(newRequest: CodeRequest): Promise<void> {
    await writeCodeRequest(adapters, newRequest);
    setRequest(newRequest);
  }

  return (
    request && {
      request,
      async requestCode(email) {
        await session.waitForSignOut();
        await replaceRequest(await sendCodeRequest(adapters, { ...request, email }, i18n.language));
      },
      discardCode: () => replaceRequest({ ...request, sentCode: null }),
    }
  );
}
