// The copies that native modules leave in a phone's cache directory. They keep their location metadata.
import { Paths, type Directory, type File } from 'expo-file-system';

/** react-native-image-picker on Android. On iOS it uses the temporary directory, which the system empties. */
const IMAGE_COPY_PREFIX = 'rn_image_picker_lib_temp_';
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImageManipulator'];
const RECORDER_DIRECTORY_NAMES = ['Audio', 'ExpoAudio'];

function listEntries(directoryNames: string[]): (Directory | File)[] {
  return Paths.cache.list().filter(({ name }) => name.startsWith(IMAGE_COPY_PREFIX) || directoryNames.includes(name));
}

export function listImageCopyNames(): string[] {
  return listEntries([]).map(({ name }) => name);
}

export function removeImageCopies(retainedNames: string[]): void {
  for (const copy of listEntries([])) if (!retainedNames.includes(copy.name)) copy.delete();
}

/** No picked file may be in use. */
export function removePickerCopies(): void {
  for (const entry of listEntries(PICKER_DIRECTORY_NAMES)) entry.delete();
}

/** No picked file or recording may be in use. */
export function removeTemporaryFiles(): void {
  for (const entry of listEntries([...PICKER_DIRECTORY_NAMES, ...RECORDER_DIRECTORY_NAMES])) entry.delete();
}
