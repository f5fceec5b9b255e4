// Props of the components that show a call.
import type { CallControls } from '../../services/calls/callSession';
import type { LocalCall } from '../../types/call';

export interface CallViewProps {
  call: LocalCall;
  controls: CallControls;
}

export interface SpeakerButtonProps {
  outputId: string;
  disabled: boolean;
  onSelect(outputId: string): void;
}
