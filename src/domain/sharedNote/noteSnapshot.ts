// A note's whole state as a sequence of small Yjs updates, so that a device can decode a long history across tasks.
import { fromByteArray, toByteArray } from 'base64-js';
import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';
import { writeVarUint } from 'lib0/encoding';
import * as Y from 'yjs';

/** An engine without a JIT applies this many in about 10 ms. */
const STRUCTS_PER_PART = 1_000;
/** Not base64 characters. */
const PART_SEPARATOR = ',';
const CLOCKS_SEPARATOR = ':';

type Struct = Y.Item | Y.GC;

/** Each struct follows those that it refers to, so that every prefix is a valid document. */
function sortByDependency({ store: { clients } }: Y.Doc): Struct[] {
  const sortedStructs: Struct[] = [];
  const cursors = new Map([...clients].map(([client, structs]) => [client, { structs, index: 0, clock: 0 }]));
  const isMissing = (id: Y.ID | null | undefined): boolean => !!id && id.clock >= cursors.get(id.client)!.clock;

  for (const [client, structs] of clients) {
    const requiredIds = [structs.at(-1)!.id];
    for (let requiredId = requiredIds.pop(); requiredId; requiredId = requiredIds.pop()) {
      const cursor = cursors.get(requiredId.client)!;
      while (cursor.clock <= requiredId.clock) {
        const struct = cursor.structs[cursor.index]!;
        const dependencyId =
          struct instanceof Y.Item &&
          [struct.origin, struct.rightOrigin, (struct.parent as Y.AbstractType<unknown>)._item?.id].find(isMissing);
        if (dependencyId) {
          // Without a cycle, no client is required twice.
          if (requiredIds.push(requiredId, dependencyId) > clients.size)
            throw new Error(`The structs of client ${client} have a cyclic dependency`);
          break;
        }
        sortedStructs.push(struct);
        cursor.index++;
        cursor.clock += struct.length;
      }
    }
  }
  return sortedStructs;
}

/** An update in the second encoding, and the state vector of its end. Yjs itself encodes only a suffix of a history. */
function encodePart(structs: Struct[]): string {
  const encoder = new Y.UpdateEncoderV2();
  const groups = Object.values(groupBy(structs, ({ id }) => id.client));
  writeVarUint(encoder.restEncoder, groups.length);
  for (const group of groups) {
    const { client, clock } = group[0]!.id;
    writeVarUint(encoder.restEncoder, group.length);
    encoder.writeClient(client);
    writeVarUint(encoder.restEncoder, clock);
    for (const struct of group) struct.write(encoder, 0);
  }
  // The size of its delete set.
  writeVarUint(encoder.restEncoder, 0);
  const endClocks = new Map(
    groups.map((group) => group.at(-1)!).map(({ id, length }) => [id.client, id.clock + length]),
  );
  return fromByteArray(encoder.toUint8Array()) + CLOCKS_SEPARATOR + fromByteArray(Y.encodeStateVector(endClocks));
}

/** Has no deleted text, as long as no undo manager observes `document`. */
export function encodeSnapshot(document: Y.Doc, structsPerPart = STRUCTS_PER_PART): string {
  const deleteSet = Y.encodeStateAsUpdateV2(document, Y.encodeStateVector(document));
  const parts = chunk(sortByDependency(document), structsPerPart).map(encodePart);
  return [...parts, fromByteArray(deleteSet)].join(PART_SEPARATOR);
}

function hasClocks({ store }: Y.Doc, stateVector: string): boolean {
  return [...Y.decodeStateVector(toByteArray(stateVector))].every(
    ([client, clock]) => Y.getState(store, client) >= clock,
  );
}

/** Updates in base64, to apply in order, without the parts that `target` already has. */
export function splitSnapshot(snapshot: string, target?: Y.Doc): string[] {
  return snapshot.split(PART_SEPARATOR).flatMap((part) => {
    const [update, endClocks] = part.split(CLOCKS_SEPARATOR);
    return target && endClocks && hasClocks(target, endClocks) ? [] : update!;
  });
}

export function decodeSnapshot(snapshot: string, target?: Y.Doc): Uint8Array[] {
  return splitSnapshot(snapshot, target).map(toByteArray);
}
