import { createContactPair, seedMessage } from '../support/accounts';
import { HISTORY_PAGE_SIZE } from '../../src/services/messaging/history/chatHistory';
import { loadMissingHistory } from '../../src/services/search/olderHistory';
import {
  findMatchingItems,
  getFavoriteSearchText,
  getMessageSearchText,
} from '../../src/services/search/searchEntries';
import { createSearchIndex } from '../../src/services/search/searchIndex';
import { parseSearchTerms } from '../../src/utils/searchTerms';
import { createFile, startMediaPair } from '../support/mediaDevices';
import { seedHistory } from '../support/messageHistory';
import { startDevice, stopAllDevices } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

let stopIndexing;
afterEach(() => {
  stopIndexing?.();
  return stopAllDevices();
});

function openSearch(device) {
  const { getState, startIndexing } = createSearchIndex(device.client);
  stopIndexing = startIndexing();
  return {
    getState,
    findMessages: (query) =>
      findMatchingItems(getState().messages, parseSearchTerms(query)).map((message) => getMessageSearchText(message)),
    findFavorites: (query) =>
      findMatchingItems(getState().favorites, parseSearchTerms(query)).map(getFavoriteSearchText),
  };
}

test('an open search drops recalled, hidden and cleared messages, and keeps saved copies', async () => {
  const { sender, receiver, conversationId, sendFiles, waitForMessages } = await startMediaPair();
  const { findMessages, findFavorites } = openSearch(receiver);
  const expectMessages = (expectedTexts) => waitUntil(() => expect(findMessages('ferry')).toEqual(expectedTexts));
  for (const body of ['ferry recalled', 'ferry hidden']) sender.client.messaging.sendText(conversationId, body);
  await sendFiles(createFile('Ferry.pdf'));
  const [recalledMessage, hiddenMessage] = await waitForMessages(3);
  await expectMessages(['Ferry.pdf', 'ferry hidden', 'ferry recalled']);

  await receiver.client.favorites.saveMessage(recalledMessage, { chatTitle: 'Alice', senderName: 'Alice' });
  await sender.client.messaging.recallMessage(recalledMessage);
  await expectMessages(['Ferry.pdf', 'ferry hidden']);
  receiver.client.messaging.hideMessage(hiddenMessage);
  await expectMessages(['Ferry.pdf']);
  await receiver.client.messaging.clearHistory(conversationId);
  await expectMessages([]);
  expect(findFavorites('ferry')).toEqual(['ferry recalled']);

  receiver.setOnline(false);
  receiver.client.messaging.sendText(conversationId, 'ferry unsent');
  await receiver.client.favorites.createNote({ title: 'Trip', bodyMarkdown: '- [ ] Book **two** seats' });
  await expectMessages(['ferry unsent']);
  await waitUntil(() => expect(findFavorites('two seats')).toEqual(['Book two seats']));
});

test('reports and loads the history of a chat that the device has never fetched', async () => {
  const { alice, conversationId } = await createContactPair();
  await seedMessage(conversationId, alice, 'the oldest');
  await seedHistory(conversationId, alice, Array(HISTORY_PAGE_SIZE).fill('recent'));
  let isFailing = true;
  const wrapBackend = (backend) => ({
    ...backend,
    getDocuments: (query) => (isFailing ? Promise.reject(new Error('unavailable')) : backend.getDocuments(query)),
  });
  const device = await startDevice(alice, { wrapBackend });
  const { findMessages, getState } = openSearch(device);
  await waitUntil(() => expect(getState()).toMatchObject({ messages: [], incompleteIds: [conversationId] }));

  const completion = loadMissingHistory(device.client, [conversationId], new AbortController().signal);
  isFailing = false;
  await completion;
  await waitUntil(() => {
    expect(getState().incompleteIds).toEqual([]);
    expect(findMessages('oldest')).toEqual(['the oldest']);
  });
  expect(findMessages('recent')).toHaveLength(HISTORY_PAGE_SIZE);
});
