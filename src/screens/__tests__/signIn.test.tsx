import { fireEvent, screen } from '@testing-library/react-native';
import { ALICE, createTestServer, renderApp, SESSION } from '../../../test/support/renderApp';
import { AppError } from '../../domain/common/errors';

test('signs in after a wrong code and completes Profile Setup', async () => {
  const server = createTestServer();
  server.callables.requestCode = jest.fn(() => ({ codeLength: 6, ageMs: 0 }));
  server.callables.verifyCode = ({ code }) => {
    if (code !== '123456') throw new AppError('auth.errors.codeWrong', 'code does not match');
    return { customToken: 'token', session: SESSION, user: null };
  };
  server.callables.saveProfile = (profile) => ({ ...ALICE, ...profile, language: null });
  const { user } = await renderApp(server, { isSignedIn: false });

  await user.paste(screen.getByLabelText('E-mail address'), ' Alice@Example.TEST ');
  await user.press(screen.getByRole('button', { name: 'Send code' }));
  await user.paste(await screen.findByLabelText('Code'), '000000');
  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Code'), '๑๒๓ 456');
  await user.paste(await screen.findByLabelText('Display name'), '😀'.repeat(41));
  expect(screen.getByText('Names can have up to 40 characters.')).toBeOnTheScreen();
  await user.paste(screen.getByLabelText('Display name'), '😀'.repeat(40));
  await user.paste(screen.getByLabelText('Handle'), 'river_7');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('No chats yet – start one from Contacts.')).toBeOnTheScreen();
  expect(server.callables.requestCode).toHaveBeenCalledWith({ email: 'alice@example.test', language: 'en' });
});

test('offers Try again and keeps the address when the function is unreachable', async () => {
  const { user } = await renderApp(createTestServer(), { isSignedIn: false });
  await user.paste(screen.getByLabelText('E-mail address'), 'alice@example.test');
  await user.press(screen.getByRole('button', { name: 'Send code' }));
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue('alice@example.test');
});
