// The parts of a conversation that load on demand. As separate `import()` targets, their shared code would load at start-up.
export { ComposerQuote, MessageQuote } from './MessageQuote';
export { PinnedMessageBar } from './PinnedMessageBar';
export { SelectionBar } from './SelectionBar';
export { FormatBar } from '../composer/FormatBar';
export { LongTextNotice } from '../composer/LongTextNotice';
export { MentionSuggestions } from '../composer/MentionSuggestions';
export { RejectedEditNotice } from '../composer/RejectedEditNotice';
