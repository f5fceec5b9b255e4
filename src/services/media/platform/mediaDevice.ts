// MediaDevice on native modules, for phones.
import NetInfo from '@react-native-community/netinfo';
import { viewDocument } from '@react-native-documents/viewer';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageManipulatorContext, type ImageRef } from 'expo-image-manipulator';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../../../domain/common/errors';
import type { FileExporter, MediaDevice, NamedFile, PickerSource } from '../../../types/media';
import { addCopyNumber } from '../filePaths';
import { prepareTargetFile } from './fileStore';
import { listImageCopyNames, removeImageCopies, removePickerCopies } from './temporaryFiles';
import { readFirstFrame } from './videoFrames';

const SAVE_FORMATS = { jpeg: SaveFormat.JPEG, png: SaveFormat.PNG, webp: SaveFormat.WEBP };

async function pickMedia(source: PickerSource, allowsMultiple: boolean): Promise<NamedFile[]> {
  const earlierCopyNames = listImageCopyNames();
  const {
    assets = [],
    errorCode,
    errorMessage,
  } = await (source === 'camera'
    ? launchCamera({ mediaType: 'photo' })
    : launchImageLibrary({
        mediaType: source === 'media' ? 'mixed' : 'photo',
        selectionLimit: allowsMultiple ? 0 : 1,
        assetRepresentationMode: 'compatible',
      }));
  // On Android, the picker copies each image twice and returns one copy.
  removeImageCopies([...earlierCopyNames, ...assets.map(({ uri }) => Paths.basename(uri!))]);
  if (errorCode && source === 'camera')
    throw new AppError('media.errors.cameraUnavailable', `launchCamera failed with ${errorCode}: ${errorMessage}`);
  if (errorCode) {
    const reason = errorCode === 'permission' ? 'media.errors.photosDenied' : 'common.errors.unexpected';
    throw new AppError(reason, `launchImageLibrary failed with ${errorCode}: ${errorMessage}`);
  }
  return assets.map(({ uri, fileName, type = '' }) => {
    const content = new File(uri!);
    return { content, fileName: fileName ?? content.name, mime: type };
  });
}

async function pickDocuments(multiple: boolean): Promise<NamedFile[]> {
  const { assets } = await getDocumentAsync({ multiple, copyToCacheDirectory: true });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    content: new File(uri),
    fileName: name,
    mime: mimeType ?? '',
  }));
}

/** Releases the native bitmap as soon as `readImage` ends; the garbage collector does not see its size. */
async function renderImage<T>(
  context: ImageManipulatorContext,
  readImage: (image: ImageRef) => T | Promise<T>,
): Promise<T> {
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await readImage(image);
  } finally {
    image?.release();
    context.release();
  }
}

const foldFileName = (name: string): string => name.normalize().toLowerCase();

async function stageCopy(content: Blob, stagingPath: string): Promise<File> {
  const copy = prepareTargetFile(stagingPath);
  await (content as File).copy(copy, { overwrite: true });
  return copy;
}

const shareFile: FileExporter = async ({ content, mime }, stagingPath) =>
  shareAsync((await stageCopy(content, stagingPath)).uri, { mimeType: mime });

const openPdf: FileExporter = async ({ content, fileName }, stagingPath) => {
  // Quick Look chooses its renderer by extension.
  const { uri } = await stageCopy(content, stagingPath.replace(/(\.pdf)?$/i, '.pdf'));
  await viewDocument({ uri, mimeType: 'application/pdf', headerTitle: fileName }).catch((error: Error) => {
    throw new AppError('media.errors.openFailed', `viewDocument failed: ${error.message}`);
  });
};

/** Never replaces a file in `directory`. */
async function saveCopy(content: Blob, stagingPath: string, directory: Directory): Promise<void> {
  const existingNames = new Set(directory.list().map(({ name }) => foldFileName(name)));
  const copy = await stageCopy(content, stagingPath);
  for (let copyNumber = 1; ; copyNumber++) {
    const numberedCopy = prepareTargetFile(addCopyNumber(stagingPath, copyNumber));
    if (existingNames.has(foldFileName(numberedCopy.name))) continue;
    if (copyNumber > 1) await copy.move(numberedCopy, { overwrite: true });
    try {
      return await copy.move(directory);
    } catch (error) {
      // Some of Android's document providers list ids instead of names.
      if (!String(error).includes('Destination already exists')) throw error;
    }
  }
}

const saveFile: FileExporter = async ({ content }, stagingPath) => {
  // The picker reports cancellation as a rejection.
  const directory = await Directory.pickDirectoryAsync().catch(() => null);
  if (!directory) return;
  await saveCopy(content, stagingPath, directory).catch((error: Error) => {
    throw new AppError('media.errors.saveFailed', `Moving to the picked directory failed: ${error.message}`);
  });
};

export function createMediaDevice(): MediaDevice {
  // An earlier process may have ended before it released them.
  removePickerCopies();
  const networkStatus = createStore(() => ({ isOnWifi: false }));
  NetInfo.addEventListener(({ type }) => networkStatus.setState({ isOnWifi: ['wifi', 'ethernet'].includes(type) }));
  const openImage = (content: Blob): ImageManipulatorContext => ImageManipulator.manipulate((content as File).uri);

  return {
    networkStatus,
    exporters: { share: shareFile, save: saveFile, openPdf },
    pickFiles: (source, allowsMultiple) =>
      source === 'file' ? pickDocuments(allowsMultiple) : pickMedia(source, allowsMultiple),
    releasePickedFile(content) {
      const file = content as File;
      // iOS pickers always copy. An Android gallery may return the path of the user's original.
      const isCopy = Platform.OS === 'ios' || file.uri.startsWith(Paths.cache.uri);
      if (isCopy && file.exists) file.delete();
    },
    measureImage: async (content) => renderImage(openImage(content), ({ width, height }) => ({ width, height })),
    async encodeImage(content, { format, quality, region, outputSize, transform }) {
      const context = openImage(content).crop(region).resize(outputSize);
      if (transform) context.rotate(transform.degrees);
      if (transform?.isMirrored) context.flip('horizontal');
      const { uri } = await renderImage(context, (image) =>
        image.saveAsync({ format: SAVE_FORMATS[format], compress: quality }),
      );
      const file = new File(uri);
      return file.bytes().finally(() => file.delete());
    },
    async readVideo(content) {
      const { durationMs, thumbnail } = await readFirstFrame((content as File).uri);
      const { uri } = await renderImage(ImageManipulator.manipulate(thumbnail), (image) =>
        image.saveAsync({ format: SaveFormat.JPEG }),
      ).finally(() => thumbnail.release());
      return { durationMs, frame: new File(uri) };
    },
    readRecording: async (uri) => ({ content: new File(uri), fileName: 'voice.m4a', mime: 'audio/mp4' }),
    releaseRecording(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
    async putContent(url, content, { headers, onProgress, signal }) {
      const { status } = await (content as File).upload(url, {
        httpMethod: 'PUT',
        headers,
        signal,
        onProgress: ({ bytesSent }) => onProgress(bytesSent),
      });
      return status;
    },
  };
}
