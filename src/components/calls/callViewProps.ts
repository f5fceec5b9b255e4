// Props of the components that show a call.
import type { LocalCall } from '../../domain/call/call';
import type { CallControls } from '../../services/calls/callSession';

export interface CallViewProps {
  call: LocalCall;
  controls: CallControls;
}

export interface SpeakerButtonProps {
  outputId: string;
  disabled: boolean;
  onSelect(outputId: string): void;
}
