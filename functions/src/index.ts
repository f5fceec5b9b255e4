// The deployed Cloud Functions.
import './common/globalOptions';

export * from './accountDeletion/accountDeletionFunctions';
export * from './auth/authFunctions';
export * from './calls/callFunctions';
export * from './contacts/contactFunctions';
export * from './favorites/favoriteFunctions';
export * from './groups/groupFunctions';
export * from './invitations/invitationFunctions';
export * from './media/mediaFunctions';
export * from './messaging/messagingFunctions';
export * from './profiles/profileFunctions';
export * from './push/pushFunctions';
export * from './reports/reportFunctions';
export * from './sharedNotes/sharedNoteFunctions';
