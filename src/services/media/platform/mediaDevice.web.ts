// MediaDevice on browser APIs, for desktop.
import { getDocumentAsync } from 'expo-document-picker';
import { createStore } from 'zustand/vanilla';
import type { FileExporter, FileUploader, MediaDevice } from '../../../types/media';
import { encodeWav } from '../../../utils/wavEncoding';

const VOICE_SAMPLE_RATE = 16_000;

type NetworkInformation = EventTarget & { type?: string; saveData?: boolean };

function createNetworkStatus(): MediaDevice['networkStatus'] {
  const { connection } = navigator as { connection?: NetworkInformation };
  const readStatus = () => ({ isOnWifi: connection?.type !== 'cellular' && !connection?.saveData });
  const store = createStore(readStatus);
  connection?.addEventListener('change', () => store.setState(readStatus()));
  return store;
}

/** `fetch` reports no upload progress. */
const putContent: FileUploader = (url, content, { headers, onProgress, signal }) =>
  new Promise((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded }) => onProgress(loaded);
    request.onload = () => resolve(request.status);
    request.onerror = request.onabort = ({ type }) => reject(new Error(`PUT ended with an ${type} event`));
    signal.addEventListener('abort', () => request.abort());
    request.send(content);
  });

const saveFile: FileExporter = async ({ content, fileName }) => {
  // With a generic type, the browser neither renders the content nor adds an extension to `fileName`.
  const href = URL.createObjectURL(content.slice(0, content.size, 'application/octet-stream'));
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  // Safari reads the URL only after the user allows the download.
  setTimeout(() => URL.revokeObjectURL(href), 60_000);
};

export function createMediaDevice(): MediaDevice {
  return {
    networkStatus: createNetworkStatus(),
    putContent,
    exporters: { save: saveFile },
    async pickFiles(source, multiple) {
      const { assets } = await getDocumentAsync({
        type: source === 'image' ? 'image/*' : '*/*',
        multiple,
        base64: false,
      });
      return (assets ?? []).map(({ file, uri, name }) => {
        URL.revokeObjectURL(uri);
        return { content: file!, fileName: name, mime: file!.type };
      });
    },
    releasePickedFile: () => undefined,
    // Browsers share no recording format that iOS also plays, so the recording is converted to PCM.
    async readRecording(uri) {
      const recording = await (await fetch(uri)).arrayBuffer();
      const audio = await new OfflineAudioContext(1, 1, VOICE_SAMPLE_RATE).decodeAudioData(recording);
      const channels = Array.from({ length: audio.numberOfChannels }, (_, index) => audio.getChannelData(index));
      const mime = 'audio/wav';
      return {
        content: new Blob([encodeWav(channels, audio.sampleRate)], { type: mime }),
        fileName: 'voice.wav',
        mime,
      };
    },
    releaseRecording: (uri) => URL.revokeObjectURL(uri),
    async measureImage(content) {
      const bitmap = await createImageBitmap(content);
      const { width, height } = bitmap;
      bitmap.close();
      return { width, height };
    },
    async encodeImage(content, { format, quality, region, outputSize: { width, height } }) {
      const bitmap = await createImageBitmap(content);
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d')!;
      context.imageSmoothingQuality = 'high';
      context.drawImage(bitmap, region.originX, region.originY, region.width, region.height, 0, 0, width, height);
      bitmap.close();
      const blob = await canvas.convertToBlob({ type: `image/${format}`, quality });
      return new Uint8Array(await blob.arrayBuffer());
    },
  };
}
