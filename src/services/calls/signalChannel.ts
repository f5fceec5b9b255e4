// WebRTC signalling through calls/{id}/signals. Each device creates its own numbered documents.
import type { CallSignal, SignalChannel } from '../../domain/call/call';
import type { AccountCore } from '../account/accountCore';

/** A negotiation takes about 20 documents. */
const MAX_SIGNAL_COUNT = 2_000;

interface SignalDocument extends CallSignal {
  senderDeviceId: string;
  sequence: number;
}

export function openSignalChannel(
  { backend, deviceId }: Pick<AccountCore, 'backend' | 'deviceId'>,
  callId: string,
  addCleanup: AccountCore['addCleanup'],
): SignalChannel {
  const path = `calls/${callId}/signals`;
  const receivedSignals = new Map<number, CallSignal>();
  let sentCount = 0;
  let deliveredCount = 0;
  let signalHandler: ((signal: CallSignal) => void) | undefined;

  function deliverSignals(): void {
    while (signalHandler && receivedSignals.has(deliveredCount)) signalHandler(receivedSignals.get(deliveredCount++)!);
  }

  addCleanup(
    backend.subscribeToQuery<SignalDocument>({ path, limit: MAX_SIGNAL_COUNT }, ({ changedDocuments }) => {
      for (const { value } of changedDocuments) {
        if (value.senderDeviceId !== deviceId) receivedSignals.set(value.sequence, value);
      }
      deliverSignals();
    }),
  );

  return {
    sendSignal(signal) {
      const sequence = sentCount++;
      const fields = { ...signal, senderDeviceId: deviceId, sequence } satisfies SignalDocument;
      // The rules deny a write after the call has ended, and the SDK's resend after a lost acknowledgement.
      backend.commitWrites([{ path: `${path}/${deviceId}_${sequence}`, fields }]).catch(() => undefined);
    },
    setSignalHandler(handler) {
      signalHandler = handler;
      deliverSignals();
    },
  };
}
