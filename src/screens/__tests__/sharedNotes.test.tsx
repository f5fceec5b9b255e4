import { screen, waitFor, within } from '@testing-library/react-native';
import { ALICE, BOB, createTestServer, renderApp } from '../../../test/support/renderApp';
import { startEditorPage } from '../../../test/support/webViewMock';
import { readNoteContent } from '../../domain/sharedNote/noteDocument';
import { mergeNoteUpdates } from '../../domain/sharedNote/noteMerge';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (array) => jest.requireActual('node:crypto').randomFillSync(array),
}));

test('starts a shared note from the attachment sheet, and ticks its to-do on the card', async () => {
  const server = createTestServer();
  const { callFunction } = server;
  server.callFunction = async (contract, request) =>
    contract.name === 'updateSharedNote' ? undefined : callFunction(contract, request);
  server.seedConversation('group', { kind: 'group', title: 'Trip', memberIds: [ALICE.id, BOB.id] });
  server.seedMessage('group', BOB, { body: 'What do we need?' });
  const { user } = await renderApp(server);
  await user.press(await screen.findByTestId('chat-row'));
  await user.press(await screen.findByRole('button', { name: 'Attach' }));
  await user.press(await screen.findByRole('button', { name: 'Shared note' }));
  (await startEditorPage()).insertText('- [ ] **Tent**\n- [ ] Map');
  await user.press(screen.getByRole('button', { name: 'Back' }));

  const card = within(await screen.findByTestId('shared-note-card'));
  await user.press(card.getByRole('checkbox', { name: 'Tent' }));
  expect(await card.findByText('1 of 2 done')).toBeOnTheScreen();
  await waitFor(() => {
    const updates = [...server.documents.values()].filter(({ update }) => update);
    expect(readNoteContent(mergeNoteUpdates(updates).document)).toMatchObject({
      bodyMarkdown: '- [x] **Tent**\n- [ ] Map',
      tickAuthorIds: { 3: ALICE.id },
    });
  });
});
