// Turns picked, pasted and dropped files into attachments, and names those that are refused.
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { Attachment } from '../../domain/message/message';
import { useMediaLibrary } from '../../hooks/useMediaLibrary';
import { useOverlays } from '../../hooks/useOverlays';
import { getErrorText } from '../../i18n/translator';
import type { IncomingFile } from '../../types/media';
import { formatFileName } from '../../utils/fileNames';

interface FileIntake {
  addFiles(files: IncomingFile[]): Promise<void>;
  pickFiles(source: 'image' | 'file'): void;
}

export function useFileImport(onAttachment: (attachment: Attachment) => unknown): FileIntake {
  const { t } = useAppTranslation();
  const { media } = useAccountClient();
  const { showToast, runWithErrorToast } = useOverlays();
  // Loaded ahead, because a browser opens its picker only in direct response to a click.
  const library = useMediaLibrary();

  async function addFiles(files: IncomingFile[]): Promise<void> {
    const refusals: string[] = [];
    for (const file of files) {
      try {
        await onAttachment(await (await media.loadLibrary()).storeAttachment(file));
      } catch (error) {
        refusals.push(`${formatFileName(file.fileName)}: ${getErrorText(error, t)}`);
      }
    }
    if (refusals.length > 0) showToast({ title: t('favorites.notAdded'), body: refusals.join('\n'), isError: true });
  }

  return {
    addFiles,
    pickFiles: (source) =>
      runWithErrorToast(async () => {
        const files = await (library ?? (await media.loadLibrary())).device.pickFiles(source, true);
        await addFiles(files.map((file) => ({ ...file, acceptsOriginal: source === 'file' })));
      }),
  };
}
