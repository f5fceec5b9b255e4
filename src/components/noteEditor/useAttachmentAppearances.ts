// What the editor page shows of each attachment. It starts the automatic download of images.
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useAppTranslation } from '../../context/TranslationContext';
import { toMediaItem } from '../../domain/media/mediaItems';
import type { Attachment } from '../../domain/message/message';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMediaLibrary } from '../../hooks/useMediaLibrary';
import { formatByteSize } from '../../i18n/byteSizeText';
import { getErrorText } from '../../i18n/translator';
import type { Unsubscribe } from '../../types/backend';
import { formatFileName } from '../../utils/fileNames';
import type { AttachmentAppearance } from './editorProtocol';

const subscribeNoop = (): Unsubscribe => () => undefined;

export function useAttachmentAppearances(attachments: Attachment[]): Record<string, AttachmentAppearance> {
  const { t } = useAppTranslation();
  const library = useMediaLibrary();
  const isOnline = useIsOnline();
  const subscribe = library?.fileStates.subscribe ?? subscribeNoop;
  const items = attachments.map(toMediaItem);

  function describeAttachment(attachment: Attachment): [string, AttachmentAppearance] {
    const { id, fileName, bytes, width, height } = attachment;
    const state = library?.getAttachmentState(toMediaItem(attachment));
    const size = formatByteSize(bytes, t);
    let detail = state ? size : '';
    if (state?.status === 'missing' || state?.status === 'cleared') detail += ` · ${t('media.tapToDownload')}`;
    if (state?.status === 'downloading') detail = t('media.progress', { percent: state.percent, size });
    if (state?.status === 'failed') detail = getErrorText(state.error, t);
    return [
      id,
      { name: formatFileName(fileName), detail, width, height, uri: library?.getUncroppedUri(toMediaItem(attachment)) },
    ];
  }

  const json = useSyncExternalStore(subscribe, () => JSON.stringify(attachments.map(describeAttachment)));
  const loadFiles = useEffectEvent(() => items.forEach((item) => library?.loadAttachment(item)));
  const loadPreviews = useEffectEvent(() =>
    items.forEach((item) => library?.getPreviewUri(item) ?? library?.loadPreview(item)),
  );
  const idList = items.map(({ id }) => id).join();
  useEffect(() => loadFiles(), [library, idList, isOnline]);
  useEffect(() => loadPreviews(), [library, json]);
  return Object.fromEntries(JSON.parse(json));
}
