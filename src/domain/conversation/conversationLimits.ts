// Limits of groups and of the chat list.
import { createBodyLimit, createNameLimit } from '../common/textLimit';

export const GROUP_TITLE_LIMIT = createNameLimit(30);
export const GROUP_DESCRIPTION_LIMIT = createBodyLimit(500);
export const MIN_GROUP_MEMBER_COUNT = 3;
export const MAX_GROUP_MEMBER_COUNT = 200;
/** Higher unread counts are shown as "99+". */
export const MAX_BADGE_COUNT = 99;
export const MAX_PINNED_MESSAGE_COUNT = 50;
