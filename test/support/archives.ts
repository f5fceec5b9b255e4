// The content of exported archives.
import { mapValues } from 'es-toolkit/object';
import { strFromU8, unzipSync } from 'fflate';

/** Text by path. */
export const readArchive = (bytes: Uint8Array) => mapValues(unzipSync(bytes), (content) => strFromU8(content));

/** The files of all the archives of a finished export. */
export async function readExport({ adapters, userId }, { fileNames }) {
  const archives = fileNames.map((fileName) => adapters.fileStore.files.get(`${userId}/archives/${fileName}`));
  const buffers = await Promise.all(archives.map((content) => content.arrayBuffer()));
  return Object.assign({}, ...buffers.map((buffer) => readArchive(new Uint8Array(buffer))));
}
