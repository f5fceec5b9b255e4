// The bar in a group's chat while its call is running without the user.
import { useEffect, useState, useSyncExternalStore, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { isLeaseExpired, listUserIds, type CallRecord } from '../../domain/call/call';
import { useCallEntry } from '../../hooks/useCallStarter';
import { subscribeToClock } from '../../hooks/useCallTimer';
import { ActionButton } from '../common/ActionButton';
import { InlineBanner } from '../common/InlineBanner';

/** No device reports the expiry of the last participant's lease until the scheduled function runs. */
function countPresentUsers(call: CallRecord, serverTime: number): number {
  return listUserIds(call, 'joined').filter((userId) => !isLeaseExpired(call.participants[userId]!, serverTime)).length;
}

export function JoinCallBar({ callId }: { callId: string }): ReactNode {
  const { t } = useAppTranslation();
  const { calls, clock, userId } = useAccountClient();
  const enterCall = useCallEntry();
  const [call, setCall] = useState<CallRecord>();
  useEffect(() => calls.observeCall(callId, setCall), [calls, callId]);
  const count = useSyncExternalStore(subscribeToClock, () =>
    call ? countPresentUsers(call, clock.getServerTime()) : 0,
  );

  if (count === 0 || call?.participants[userId]?.status === 'joined') return null;
  return (
    <View testID="call-bar" style={styles.bar}>
      <InlineBanner icon="call" text={t('calls.joinedCount', { count })}>
        <ActionButton
          isCompact
          suppressesDoubleTap
          label={t('calls.join')}
          onPress={() => enterCall(() => calls.joinCall(callId))}
          style={styles.button}
        />
      </InlineBanner>
    </View>
  );
}

const styles = StyleSheet.create({ bar: { paddingTop: 8 }, button: { marginVertical: 6, marginRight: -8 } });
