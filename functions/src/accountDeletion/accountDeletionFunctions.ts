// Account deletion functions.
import { onDocumentCreated } from 'firebase-functions/firestore';
import { warn as logWarning } from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { deleteAccountContract, requestDeletionCodeContract } from '../../../src/domain/account/accountCallables';
import { sendCodeEmail } from '../auth/codeEmail';
import { codeHashKey, issueSignInCode } from '../auth/signInCodes';
import { createSessionCallable } from '../common/callable';
import { consumeAccountLimit, consumeMailLimit } from '../common/rateLimit';
import { smtpUrl } from '../common/smtp';
import { BUCKET_SECRETS, deleteObject } from '../media/bucket';
import { assertAccountEmail, closeAccount } from './accountClosure';
import { completeDeletions, purgeAccount } from './accountPurge';

const PURGE_OPTIONS = { secrets: BUCKET_SECRETS, timeoutSeconds: 540 };

export const requestDeletionCode = createSessionCallable(
  requestDeletionCodeContract,
  async ({ email, language }, { userId }) => {
    const scope = { email, purpose: 'deletion' } as const;
    await assertAccountEmail(userId, email);
    await consumeAccountLimit('requestDeletionCode', userId);
    await consumeMailLimit('code');
    return issueSignInCode(scope, (code) => sendCodeEmail(scope, code, language));
  },
  { secrets: [codeHashKey, smtpUrl] },
);

export const deleteAccount = createSessionCallable(
  deleteAccountContract,
  ({ email, code }, { userId }) => closeAccount(userId, email, code),
  { secrets: [codeHashKey] },
);

export const onAccountClosed = onDocumentCreated(
  { ...PURGE_OPTIONS, document: 'accountDeletions/{userId}', retry: true },
  ({ params }) =>
    purgeAccount(params.userId, (objectKey) =>
      // Left to completeAccountDeletions: a retry of this trigger would repeat the whole purge while the bucket is down.
      deleteObject(objectKey).catch((error: unknown) =>
        logWarning(`deleteObject failed for objectKey ${objectKey}`, error),
      ),
    ),
);

export const completeAccountDeletions = onSchedule({ ...PURGE_OPTIONS, schedule: 'every 60 minutes' }, () =>
  completeDeletions(deleteObject, Date.now()),
);
