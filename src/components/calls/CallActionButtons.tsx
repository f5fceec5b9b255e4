// The controls that the call screen and the minimized card share.
import type { ReactNode } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { CallControlButton } from './CallControlButton';
import type { CallViewProps } from './callViewProps';
import { useCallNoteOpener } from './useCallNoteOpener';

type CallActionProps = CallViewProps & { size?: number; isLabelHidden?: boolean };

export function MuteButton({ call, controls, ...appearance }: CallActionProps): ReactNode {
  const { t } = useAppTranslation();
  return (
    <CallControlButton
      {...appearance}
      label={t('calls.mute')}
      icon={call.isMuted ? 'mic-off' : 'mic-outline'}
      isOn={call.isMuted}
      disabled={call.phase === 'ended'}
      onPress={() => controls.setMuted(!call.isMuted)}
    />
  );
}

export function NotesButton({ call, controls, ...appearance }: CallActionProps): ReactNode {
  const { t } = useAppTranslation();
  return (
    <CallControlButton
      {...appearance}
      label={t('calls.takeNotes')}
      icon="create-outline"
      disabled={call.phase === 'ended'}
      onPress={useCallNoteOpener({ call, controls })}
    />
  );
}

export function HangUpButton({ call, controls, ...appearance }: CallActionProps): ReactNode {
  const { t } = useAppTranslation();
  return (
    <CallControlButton
      {...appearance}
      variant="hangUp"
      label={t('calls.hangUp')}
      disabled={call.phase === 'ended'}
      onPress={controls.leaveCall}
    />
  );
}
