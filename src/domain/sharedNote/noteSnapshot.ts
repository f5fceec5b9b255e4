// A note's whole state as a sequence of small Yjs updates, so that a device can decode a long history across tasks.
import { fromByteArray, toByteArray } from 'base64-js';
import { chunk } from 'es-toolkit/array/chunk';
import { groupBy } from 'es-toolkit/array/groupBy';
import { writeVarUint } from 'lib0/encoding';
import * as Y from 'yjs';

/** An engine without a JIT applies this many in about 10 ms. */
const STRUCTS_PER_PART = 1_000;
/** Not a base64 character. */
const PART_SEPARATOR = ',';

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

/** An update in Yjs's second encoding. Yjs itself encodes only a suffix of a history. */
function encodeStructs(structs: Struct[]): Uint8Array {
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
  return encoder.toUint8Array();
}

/** Has no deleted text, as long as no undo manager observes `document`. */
export function encodeSnapshot(document: Y.Doc, structsPerPart = STRUCTS_PER_PART): string {
  const deleteSet = Y.encodeStateAsUpdateV2(document, Y.encodeStateVector(document));
  const parts = [...chunk(sortByDependency(document), structsPerPart).map(encodeStructs), deleteSet];
  return parts.map((part) => fromByteArray(part)).join(PART_SEPARATOR);
}

/** Updates in base64, to apply in order. */
export const splitSnapshot = (snapshot: string): string[] => snapshot.split(PART_SEPARATOR);

export const decodeSnapshot = (snapshot: string): Uint8Array[] => splitSnapshot(snapshot).map(toByteArray);
