// Profile functions.
import { FieldValue } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { saveProfileContract } from '../../../src/domain/account/accountCallables';
import { updateDeviceSessions } from '../auth/deviceSessions';
import { createSessionCallable } from '../common/callable';
import { propagateProfile, writeProfile } from './profiles';

const PUBLIC_FIELDS = ['displayName', 'handle', 'avatarKey'];

export const saveProfile = createSessionCallable(saveProfileContract, (profile, { userId }) =>
  writeProfile(userId, profile),
);

export const onUserUpdated = onDocumentUpdated(
  { document: 'users/{userId}', retry: true },
  async ({ data, params }) => {
    await updateDeviceSessions(params.userId, { profileRevision: FieldValue.increment(1) });
    if (PUBLIC_FIELDS.some((field) => data?.before.get(field) !== data?.after.get(field))) {
      await propagateProfile(params.userId);
    }
  },
);
