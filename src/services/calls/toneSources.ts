// The bundled call tones, which scripts/generateCallTones.ts writes.
import type { CallTone } from '../../types/calls';

/** Metro resolves each to an asset id on phones and to a URL on desktop. */
export const TONE_SOURCES: Record<CallTone, number | string> = {
  ringtone: require('../../../assets/ringtone.wav'),
  ringback: require('../../../assets/ringback.wav'),
};
