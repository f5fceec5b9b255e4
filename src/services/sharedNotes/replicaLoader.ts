// Decodes a note's history into a replica: ahead of its use in time slices, or at once when it is needed.
import { createDocumentLoader, createNoteReplica, type NoteReplica } from '../../domain/sharedNote/noteReplica';
import { createTimeSlicer } from '../../utils/scheduling';

export interface ReplicaLoader {
  prepareReplica(): Promise<void>;
  getReplica(): NoteReplica;
}

/** `updates` are as for `createDocumentLoader`. */
export function createReplicaLoader(updates: string[]): ReplicaLoader {
  const [documentLoader, copyLoader] = [createDocumentLoader(updates), createDocumentLoader(updates)];
  let replica: NoteReplica | undefined;
  return {
    async prepareReplica() {
      const yieldIfDue = createTimeSlicer();
      while (documentLoader.loadNextUpdate() || copyLoader.loadNextUpdate()) await yieldIfDue();
    },
    getReplica: () => (replica ??= createNoteReplica(documentLoader.getDocument(), copyLoader)),
  };
}
