import fc from 'fast-check';
import { AppError } from '../../../../src/domain/common/errors';
import { transitionGroup } from '../groupTransition';

const userId = fc.constantFrom('a', 'b', 'c', 'd', 'e');
const change = fc.oneof(
  fc.record({ action: fc.constant('add'), userIds: fc.array(userId, { maxLength: 3 }) }),
  fc.record({ action: fc.constant('remove'), userId }),
  fc.constant({ action: 'leave' }),
);

test('after any changes, members are unique and the longest-joined one is the owner', () => {
  fc.assert(
    fc.property(fc.array(fc.tuple(userId, change), { maxLength: 40, size: 'max' }), (requests) => {
      let group = transitionGroup(null, 'a', { action: 'create', title: 'Group', userIds: ['c', 'b'] });
      for (const [callerId, request] of requests) {
        const previousGroup = group;
        try {
          group = transitionGroup(group, callerId, request);
        } catch (error) {
          expect(error).toBeInstanceOf(AppError);
        }
        expect(new Set(group.memberIds).size).toBe(group.memberIds.length);
        expect(group.memberIds[0] ?? group.ownerId).toBe(group.ownerId);
        if (callerId !== previousGroup.ownerId) {
          expect(group.memberIds.filter((id) => id !== callerId)).toEqual(
            previousGroup.memberIds.filter((id) => id !== callerId),
          );
        }
      }
    }),
  );
});
