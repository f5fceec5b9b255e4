// Push triggers of calls and contact requests. The message functions call `sendMessagePush` themselves.
import { onDocumentWritten, type Change, type DocumentSnapshot } from 'firebase-functions/firestore';
import { decodeDocument } from '../../../src/utils/timestamps';
import { sendCallPush, sendRequestPush, type DocumentChange } from './pushEvents';
import { vapidPrivateKey } from './webPush';

function decodeChange<T>({ before, after }: Change<DocumentSnapshot>): DocumentChange<T> {
  return { before: decodeDocument<T>(before), after: decodeDocument<T>(after) };
}

export const onCallWritten = onDocumentWritten(
  { document: 'calls/{callId}', secrets: [vapidPrivateKey] },
  ({ data }) => data && sendCallPush(decodeChange(data)),
);

export const onContactLinkWritten = onDocumentWritten(
  { document: 'contactLinks/{linkId}', secrets: [vapidPrivateKey] },
  ({ data }) => data && sendRequestPush(decodeChange(data)),
);
