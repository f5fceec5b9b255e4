// A stream into a file of the origin private file system, for browsers without `createWritable`.
import { createSerialQueue } from '../../../utils/scheduling';

export interface FileWriteRequest {
  /** The path of an existing file, from the root. Safari cannot post a file handle. */
  names: string[];
  offset: number;
  content: Blob;
}

export interface FileWriteResponse {
  error?: Pick<Error, 'name' | 'message'>;
}

const runSerially = createSerialQueue();
let worker: Worker | undefined;

function postRequest(request: FileWriteRequest): Promise<void> {
  return new Promise((resolve, reject) => {
    worker ??= new Worker('/file-write-worker.js');
    worker.onmessage = ({ data: { error } }: MessageEvent<FileWriteResponse>) =>
      error ? reject(new DOMException(error.message, error.name)) : resolve();
    worker.onerror = (event) => {
      event.preventDefault();
      worker = undefined;
      reject(new Error('file-write-worker.js failed to load'));
    };
    worker.postMessage(request);
  });
}

export function createWorkerWritable(names: string[]): WritableStream<BlobPart> {
  let offset = 0;
  return new WritableStream({
    async write(chunk) {
      const content = new Blob([chunk]);
      await runSerially(() => postRequest({ names, offset, content }));
      offset += content.size;
    },
  });
}
