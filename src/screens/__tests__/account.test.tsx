import { screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { BOB, createTestServer, renderApp, SESSION } from '../../../test/support/renderApp';
import { AppError } from '../../domain/common/errors';

test('searches, shares an export, and deletes the account after a wrong code', async () => {
  const server = createTestServer();
  server.seedMessage(server.seedContact(BOB), BOB, { body: 'Lunch at the Café?' });
  server.callables.requestDeletionCode = jest.fn(() => ({ codeLength: 6, ageMs: 0 }));
  server.callables.deleteAccount = jest.fn(({ code }) => {
    if (code !== '123456') throw new AppError('auth.errors.codeWrong', 'code does not match codeHash');
  });
  const { user, adapters } = await renderApp(server);
  const pressButton = async (name) => user.press(await screen.findByRole('button', { name }));
  await user.paste(await screen.findByLabelText('Search'), 'cafe');
  expect(await screen.findByTestId('search-match')).toHaveTextContent('Café');

  const shareFile = jest.spyOn(adapters.mediaDevice.exporters, 'share');
  await user.press(screen.getByRole('tab', { name: 'Me' }));
  for (const name of ['Export data', 'Create export', 'Share']) await pressButton(name);
  await waitFor(() => expect(shareFile).toHaveBeenCalled());
  const files = unzipSync(new Uint8Array(await shareFile.mock.calls[0][0].content.arrayBuffer()));
  expect(strFromU8(files['chats/Bob Tanaka.txt'])).toContain('Bob Tanaka: Lunch at the Café?');

  for (const name of ['Back', 'Delete account', 'Send code']) await pressButton(name);
  await screen.findByLabelText('Code');
  for (const name of ['Back', 'Delete account']) await pressButton(name);
  await user.paste(await screen.findByLabelText('Code'), '000000');
  expect(server.callables.requestDeletionCode).toHaveBeenCalledTimes(1);
  expect(server.callables.deleteAccount).not.toHaveBeenCalled();
  await pressButton('Delete my account');
  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  await user.paste(screen.getByLabelText('Code'), '123456');
  await pressButton('Delete my account');
  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
  expect(screen.getByText(/^Your account was deleted/)).toBeOnTheScreen();
  expect(server.callables.deleteAccount).toHaveBeenLastCalledWith({ email: SESSION.email, code: '123456' });
});
