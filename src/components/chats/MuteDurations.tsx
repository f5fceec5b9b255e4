// The content of the sheet that mutes a chat for a chosen time.
import type { ReactNode } from 'react';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { ScrollColumn } from '../common/ScrollColumn';
import { SettingsRow } from '../common/SettingsRow';

const HOUR_MS = 3_600_000;
const DURATION_HOURS = [
  ['hour', 1],
  ['eightHours', 8],
  ['day', 24],
  ['week', 168],
] as const;

export function MuteDurations({ conversationId, onClose }: { conversationId: string; onClose(): void }): ReactNode {
  const { t } = useAppTranslation();
  const { messaging } = useAccountClient();
  return (
    <ScrollColumn>
      {DURATION_HOURS.map(([name, hourCount]) => (
        <SettingsRow
          key={name}
          icon="time-outline"
          label={t(`chats.muteDurations.${name}`)}
          onPress={() => {
            messaging.setMuted(conversationId, true, hourCount * HOUR_MS);
            onClose();
          }}
        />
      ))}
    </ScrollColumn>
  );
}
