// Two-party operational transformation: each side applies its own changes at once and rebases the other's over them.
import { ChangeSet } from '@codemirror/state';

export interface ChangePacket {
  changes: unknown;
  /** How many packets the sender had received. */
  receivedCount: number;
}

export interface ChangeChannel {
  encodeChanges(changes: ChangeSet): ChangePacket;
  /** Returns the changes in terms of the local text. Packets must be decoded in order, however late. */
  decodeChanges(packet: ChangePacket): ChangeSet;
  /** Converts an offset in the other side's text, as of its last decoded packet, to the local text. */
  mapRemoteOffset(offset: number): number;
}

/** Of two concurrent insertions at one offset, that of the side with `insertsFirst` comes first. */
export function createChangeChannel(insertsFirst: boolean): ChangeChannel {
  let unacknowledgedChanges: ChangeSet[] = [];
  let acknowledgedCount = 0;
  let receivedCount = 0;
  return {
    encodeChanges(changes) {
      unacknowledgedChanges.push(changes);
      return { changes: changes.toJSON(), receivedCount };
    },
    decodeChanges(packet) {
      let remoteChanges = ChangeSet.fromJSON(packet.changes);
      unacknowledgedChanges = unacknowledgedChanges
        .slice(packet.receivedCount - acknowledgedCount)
        .map((localChanges) => {
          const rebasedChanges = localChanges.map(remoteChanges, insertsFirst);
          remoteChanges = remoteChanges.map(localChanges, !insertsFirst);
          return rebasedChanges;
        });
      acknowledgedCount = packet.receivedCount;
      receivedCount++;
      return remoteChanges;
    },
    mapRemoteOffset: (offset) => unacknowledgedChanges.reduce((result, changes) => changes.mapPos(result), offset),
  };
}
