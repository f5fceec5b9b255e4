// MediaDevice on browser APIs, for desktop.
import { getDocumentAsync } from 'expo-document-picker';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../../domain/common/errors';
import type { FileExporter, FileUploader, MediaDevice, NamedFile } from '../../../types/media';
import { encodeWav } from '../../../utils/wavEncoding';
import { browserCodecs } from './browserCodecs';

const VOICE_SAMPLE_RATE = 16_000;
/** Windows has no media type for HEIC unless its codec is installed. */
const ACCEPTED_TYPES = { image: 'image/*,.heic,.heif', media: 'image/*,.heic,.heif,video/*', file: '*/*' };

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

/** The type is fixed, so the browser passes the content to its PDF viewer and never renders it as a page. */
const openPdf: FileExporter = async ({ content }) => {
  // The URL stays valid, since the viewer reads it again to reload or save.
  const viewerWindow = window.open(URL.createObjectURL(content.slice(0, content.size, 'application/pdf')));
  if (!viewerWindow) throw new AppError('media.errors.openFailed', 'window.open was blocked');
  viewerWindow.opener = null;
};

/** expo-document-picker cannot set `capture`. */
function capturePhoto(): Promise<NamedFile[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*', hidden: true });
  input.setAttribute('capture', 'environment');
  return new Promise<NamedFile[]>((resolve) => {
    input.onchange = input.oncancel = () =>
      resolve([...input.files!].map((file) => ({ content: file, fileName: file.name, mime: file.type })));
    document.body.appendChild(input).click();
  }).finally(() => input.remove());
}

export function createMediaDevice(): MediaDevice {
  return {
    ...browserCodecs,
    networkStatus: createNetworkStatus(),
    putContent,
    exporters: { save: saveFile, openPdf },
    async pickFiles(source, multiple) {
      if (source === 'camera') return capturePhoto();
      const { assets } = await getDocumentAsync({
        type: ACCEPTED_TYPES[source],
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
  };
}
