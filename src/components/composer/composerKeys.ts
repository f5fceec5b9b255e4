// Maps the key presses in the desktop composer to its commands.
import { isAppleUserAgent } from '../../config/appShortcuts';
import type { TextStyleName } from '../../domain/message/message';
import { scrollNearestList } from '../common/listKeyboard';
import type { MentionChoices } from './useMentionSuggestions';

const IME_KEY_CODE = 229;
/** In heights of the message list. */
const PAGE_STEPS: Record<string, number> = { PageUp: -0.85, PageDown: 0.85 };
const SUGGESTION_STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };
/** With Control or Command. */
const STYLE_KEYS: Record<string, TextStyleName> = { b: 'bold', i: 'italic', 'Shift+x': 'strikethrough', e: 'code' };

interface ComposerCommands {
  mentions: MentionChoices;
  applyStyle(type: TextStyleName): void;
  submitText(): void;
  /** Unset while the field has text. */
  editLastMessage: (() => void) | undefined;
  /** Unset without a reply. */
  removeQuote: (() => void) | undefined;
}

export function findKeyCommand(event: KeyboardEvent, commands: ComposerCommands): (() => void) | undefined {
  const { key, code, shiftKey, altKey, ctrlKey, metaKey } = event;
  const { mentions } = commands;
  if (event.isComposing || event.keyCode === IME_KEY_CODE) return undefined;
  const activeMember = mentions.members[mentions.activeIndex];
  if (activeMember && !shiftKey && (key === 'Enter' || key === 'Tab'))
    return () => mentions.insertMention(activeMember);
  if (key === 'Enter') return shiftKey ? undefined : commands.submitText;
  if (key === 'Escape') return commands.removeQuote;
  if (altKey) return undefined;
  if (isAppleUserAgent(navigator.userAgent) ? metaKey : ctrlKey) {
    // A layout without Latin letters has the shortcut at the key's position.
    const letter = (/^[a-z]$/i.test(key) ? key : code.replace('Key', '')).toLowerCase();
    const type = STYLE_KEYS[(shiftKey ? 'Shift+' : '') + letter];
    return type && (() => commands.applyStyle(type));
  }
  const [pageStep, suggestionStep] = [PAGE_STEPS[key], SUGGESTION_STEPS[key]];
  if (pageStep) return () => scrollNearestList(event.target as Element, pageStep);
  if (activeMember && suggestionStep) return () => mentions.moveActiveIndex(suggestionStep);
  return key === 'ArrowUp' && !shiftKey ? commands.editLastMessage : undefined;
}
