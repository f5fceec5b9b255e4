// Edits of messages in the schedule, and what must hold for them.
import { maxBy } from 'es-toolkit/array';

/** An edit keeps the message's token at the start of the body. */
const EDIT_SEPARATOR = ' edit ';

export const getOriginalBody = (body?: string) => body?.split(EDIT_SEPARATOR)[0];

export function createEditOperations(trackPersistence) {
  async function editMessage(step) {
    const { device, conversationIds, selectItem, simulation, participant, token } = step;
    const { messaging } = device.client;
    const conversationId = selectItem(conversationIds);
    const listMessages = () => messaging.repository.readStoredMessages(conversationId);
    const messages = (await listMessages()).filter(
      (message) => message.kind === 'text' && messaging.isMessageEditable(message),
    );
    const message = selectItem(messages.slice(-2));
    if (!message) return;
    const body = getOriginalBody(message.body) + EDIT_SEPARATOR + token;
    messaging.saveEdit(message, body);
    // A message that had not left the device is rewritten, and has no edit time.
    const shownMessage = (await listMessages()).find(({ id }) => id === message.id);
    const editedAt = (shownMessage?.body === body && shownMessage.editedAt) || 0;
    simulation.messageEdits.push({ id: message.id, conversationId, token, editedAt, participant });
    trackPersistence(step);
  }
  return { editMessage: [10, editMessage] };
}

/** Does what the user does with the notice of a refused edit. Only a departure from the group can cause one. */
export function dismissRejectedEdits(simulation, participant) {
  const { messaging } = participant.device.client;
  for (let edit; (edit = messaging.getRejectedEdit(simulation.groupId)); messaging.dismissRejectedEdit(edit.id)) {
    for (const { id, token } of simulation.messageEdits.filter((entry) => entry.participant === participant))
      if (id === edit.id) simulation.optionalTokens.add(token);
  }
}

/** Each message has its latest accepted edit, or one that is at least as late. */
export function checkEdits({ messageEdits, optionalTokens }, serverMessages) {
  const lostTokens = serverMessages.flatMap(({ id, state, body, editedAt = 0 }) => {
    const edits = messageEdits.filter((edit) => edit.id === id);
    const latestEdit = maxBy(
      edits.filter(({ token }) => !optionalTokens.has(token)).reverse(),
      (edit) => edit.editedAt,
    );
    if (!latestEdit || state === 'recalled') return [];
    const appliedIndex = edits.findIndex(({ token }) => body.endsWith(token));
    return (editedAt > 0 ? editedAt >= latestEdit.editedAt : appliedIndex >= edits.indexOf(latestEdit))
      ? []
      : latestEdit.token;
  });
  expect({ lostTokens }).toEqual({ lostTokens: [] });
}
