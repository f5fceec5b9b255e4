import { findAppCommand } from '../appShortcuts';

test.each([
  ['Control+K', 'Linux', { key: 'k', code: 'KeyK', ctrlKey: true }, 'search'],
  ['Command+K', 'Macintosh', { key: 'k', code: 'KeyK', metaKey: true }, 'search'],
  ['Control+K', 'Macintosh', { key: 'k', code: 'KeyK', ctrlKey: true }, undefined],
  ['Control+K in a Thai layout', 'Linux', { key: 'า', code: 'KeyK', ctrlKey: true }, 'search'],
  ['Control+T in a Dvorak layout', 'Linux', { key: 't', code: 'KeyK', ctrlKey: true }, undefined],
  ['Control+1 in an AZERTY layout', 'Linux', { key: '&', code: 'Digit1', ctrlKey: true }, 'Chats'],
  ['AltGr+2', 'Windows', { key: '@', code: 'Digit2', ctrlKey: true, altKey: true }, undefined],
  ['the heading shortcut of notes', 'Linux', { key: '!', code: 'Digit1', ctrlKey: true, shiftKey: true }, undefined],
  ['Alt+Down', 'Linux', { key: 'ArrowDown', altKey: true }, 'nextChat'],
  ['Alt+Shift+Down', 'Linux', { key: 'ArrowDown', altKey: true, shiftKey: true }, 'nextUnreadChat'],
  ['Control+Shift+H', 'Linux', { key: 'H', code: 'KeyH', ctrlKey: true, shiftKey: true }, 'call'],
  ['Alt+Down during composition', 'Linux', { key: 'ArrowDown', altKey: true, isComposing: true }, undefined],
])('resolves %s on %s', (description, userAgent, keyPress, expectedCommand) => {
  expect(findAppCommand(keyPress, userAgent)).toBe(expectedCommand);
});
