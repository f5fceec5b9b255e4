// Renders the whole app under a phone preset, on in-memory adapters.
import { act, configure, render, screen, userEvent } from '@testing-library/react-native';
import { createApp } from '../../App';
import { writeStoredSession } from '../../src/services/auth/sessionStorage';
import { createFakeAdapters } from '../fakes/fakeAdapters';
import { ALICE, createTestServer, SESSION } from './memoryServer';

configure({ asyncUtilTimeout: 30_000 });

export { ALICE, BOB, CAROL, createTestServer, SESSION } from './memoryServer';

let releaseLock;
// Losing the instance lock disposes the account client and its timers.
export const stopApp = () => act(async () => releaseLock?.());
afterEach(stopApp);

export async function renderApp(
  server = createTestServer(),
  {
    isSignedIn = true,
    adapters: adapterOverrides = {},
    findFirstScreen = () => (isSignedIn ? screen.findAllByRole('tab') : screen.findByLabelText('E-mail address')),
  } = {},
) {
  const instanceLock = {
    requestLock(onChange) {
      releaseLock = () => onChange(false);
      onChange(true);
    },
  };
  const adapters = { ...createFakeAdapters(), backend: server, instanceLock, ...adapterOverrides };
  if (isSignedIn) {
    server.setDocument(`users/${ALICE.id}`, { ...ALICE, language: null, createdAt: 1 });
    await writeStoredSession(adapters, { ...SESSION, signedInAt: Date.now() });
  }
  const App = createApp(adapters);
  render(<App />);
  await findFirstScreen();
  return { adapters, user: userEvent.setup() };
}
