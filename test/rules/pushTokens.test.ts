import { doc, serverTimestamp, updateDoc } from 'firebase/firestore';
import { getDeviceId, setUpRulesEnvironment, USER_IDS } from '../support/rules';

const { seedDocuments, getAllowedRoles } = setUpRulesEnvironment();
const DEVICE_PATH = `devices/${getDeviceId('owner')}`;
const DEVICE = { userId: USER_IDS.owner, name: 'Laptop', pushToken: null };

beforeAll(() => seedDocuments({ [DEVICE_PATH]: DEVICE, 'devices/second': DEVICE }));

test.each([
  ['a token of 4,096 units', DEVICE_PATH, 'x'.repeat(4_096), ['owner']],
  ['null', DEVICE_PATH, null, ['owner']],
  ['a token of 4,097 units', DEVICE_PATH, 'x'.repeat(4_097), []],
  ['a map', DEVICE_PATH, { token: 'x' }, []],
  ['the token of the owner’s other device', 'devices/second', 'x', []],
])('pushToken has the expected writers for %s', async (description, path, pushToken, expectedWriters) => {
  const writeToken = (database) => updateDoc(doc(database, path), { pushToken, lastSeenAt: serverTimestamp() });
  expect(await getAllowedRoles(writeToken)).toEqual(expectedWriters);
});
