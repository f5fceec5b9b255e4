import { transitionLink } from '../linkTransition';

function applyActions(actions: string) {
  let link = { state: 'cancelled', requesterId: 'a', addresseeId: 'b', blockerIds: [], wasAccepted: false };
  for (const [userId, action] of actions.split(', ').map((entry) => entry.split(' '))) {
    link = { ...link, ...transitionLink(link, userId, userId === 'a' ? 'b' : 'a', action) };
  }
  return link.state;
}

test.each([
  ['a request, b accept', 'accepted'],
  ['a request, b request', 'accepted'],
  ['a request, a request', 'pending'],
  ['a request, a cancel', 'cancelled'],
  ['a request, b cancel', 'pending'],
  ['a request, b decline', 'declined'],
  ['a request, b block, b unblock', 'cancelled'],
  ['a request, b accept, a block, b unblock', 'blocked'],
  ['a request, b accept, a block, b block, a unblock', 'blocked'],
  ['a request, b accept, a block, b block, a unblock, b unblock', 'accepted'],
])('%s gives %s', (actions, expectedState) => {
  expect(applyActions(actions)).toBe(expectedState);
});

test.each(['a request, a accept', 'a request, a cancel, b accept', 'b block, a request'])(
  '%s is refused',
  (actions) => {
    expect(() => applyActions(actions)).toThrow();
  },
);
