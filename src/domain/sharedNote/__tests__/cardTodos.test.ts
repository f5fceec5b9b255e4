import { parseLines } from '../../favorite/noteLines';
import { applyBodyEdits } from '../../favorite/noteSource';
import { listTickEdits } from '../cardTodos';

test.each([
  ['moved', 'Camp\n- [ ] Tent\n- [ ] Map', 'Camp\n- [ ] Tent\n- [x] Map'],
  ['already ticked', '- [ ] Tent\n- [x] Map', '- [ ] Tent\n- [x] Map'],
  ['replaced', '- [ ] Tent\n- [ ] Stove', '- [ ] Tent\n- [ ] Stove'],
])('a tick on the card applies to no other item when its to-do was %s meanwhile', (_name, body, expectedBody) => {
  const shownTodo = parseLines('- [ ] Tent\n- [ ] Map')[1];
  expect(applyBodyEdits(body, listTickEdits(body, shownTodo))).toBe(expectedBody);
});
