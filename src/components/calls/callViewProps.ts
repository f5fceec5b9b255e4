// Props of the components that show a call.
import type { LocalCall } from '../../domain/call/localCall';
import type { CallControls } from '../../stores/callStore';

export interface CallViewProps {
  call: LocalCall;
  controls: CallControls;
}

export interface AudioDeviceButtonsProps extends CallViewProps {
  onSelectOutput(outputId: string): void;
}
