// WebRTC signalling through calls/{id}/signals. An endpoint creates its own numbered documents, each for one recipient.
import type { Unsubscribe } from '../../types/backend';
import type { CallPeer, CallSignal, SignalChannel } from '../../types/calls';
import type { AccountCore } from '../account/accountCore';

/** A negotiation with one peer takes about 3 documents in each direction. */
const MAX_SIGNAL_COUNT = 2_000;

interface SignalDocument extends CallSignal {
  senderDeviceId: string;
  senderEndpointId: string;
  recipientDeviceId: string;
  recipientEndpointId: string;
  /** Counts from 0 for each sender and recipient. */
  sequence: number;
}

interface SignalInbox {
  openChannel(peer: CallPeer): SignalChannel;
  closeInbox: Unsubscribe;
}

export function openSignalInbox(
  { backend, deviceId }: Pick<AccountCore, 'backend' | 'deviceId'>,
  callId: string,
  endpointId: string,
): SignalInbox {
  const path = `calls/${callId}/signals`;
  const receivedSignals = new Map<string, CallSignal>();
  const deliveryTasks: (() => void)[] = [];
  // The rules verify the sender's device, but not its endpoint.
  const getKey = (senderDeviceId: string, senderEndpointId: string, sequence: number): string =>
    `${senderDeviceId}/${senderEndpointId}/${sequence}`;

  const closeInbox = backend.subscribeToQuery<SignalDocument>(
    {
      path,
      filters: [
        ['recipientDeviceId', '==', deviceId],
        ['recipientEndpointId', '==', endpointId],
      ],
      limit: MAX_SIGNAL_COUNT,
    },
    ({ changedDocuments }) => {
      for (const { value } of changedDocuments) {
        receivedSignals.set(getKey(value.senderDeviceId, value.senderEndpointId, value.sequence), value);
      }
      deliveryTasks.forEach((deliverSignals) => deliverSignals());
    },
  );

  function openChannel(peer: CallPeer): SignalChannel {
    let sentCount = 0;
    let deliveredCount = 0;
    const getNextSignal = (): CallSignal | undefined =>
      receivedSignals.get(getKey(peer.deviceId, peer.endpointId, deliveredCount));
    return {
      sendSignal(signal) {
        const fields = {
          ...signal,
          senderDeviceId: deviceId,
          senderEndpointId: endpointId,
          recipientDeviceId: peer.deviceId,
          recipientEndpointId: peer.endpointId,
          sequence: sentCount++,
        } satisfies SignalDocument;
        const signalId = [deviceId, endpointId, peer.endpointId, fields.sequence].join('_');
        // The rules deny a write after either device has left, and the SDK's resend after a lost acknowledgement.
        backend.commitWrites([{ path: `${path}/${signalId}`, fields }]).catch(() => undefined);
      },
      setSignalHandler(handleSignal) {
        function deliverSignals(): void {
          for (let signal = getNextSignal(); signal; signal = getNextSignal()) {
            deliveredCount++;
            handleSignal(signal);
          }
        }
        deliveryTasks.push(deliverSignals);
        deliverSignals();
      },
    };
  }

  return { openChannel, closeInbox };
}
