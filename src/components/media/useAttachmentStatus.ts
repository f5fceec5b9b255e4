// What an attachment shows about its file and its running upload or download.
import { useStore } from 'zustand';
import { useAppTranslation } from '../../context/TranslationContext';
import { useAttachmentState } from '../../hooks/useAttachmentState';
import { useOverlays } from '../../hooks/useOverlays';
import { formatByteSize } from '../../i18n/byteSizeText';
import { getErrorText } from '../../i18n/translator';
import type { LoadedAttachmentProps } from './mediaProps';

export interface Transfer {
  label: string;
  percent: number;
  onCancel?(): void;
}

interface AttachmentStatus {
  isStored: boolean;
  transfer?: Transfer;
  /** The size, the progress or the error. */
  detailText: string;
  /** Set while a tap starts the download. */
  downloadHint?: string;
}

export function useAttachmentStatus({ library, item, isSending }: LoadedAttachmentProps): AttachmentStatus {
  const { t } = useAppTranslation();
  const { runWithErrorToast } = useOverlays();
  const state = useAttachmentState(library, item);
  const uploadPercent = useStore(library.uploadPercents, ({ records }) => records.get(item.id));
  const isStored = state?.status === 'stored';
  const size = formatByteSize(item.attachment.bytes, t);

  if (isSending) {
    const percent = uploadPercent;
    const onCancel = (): Promise<void> => runWithErrorToast(() => library.cancelUpload(item.id));
    return {
      isStored,
      transfer: { label: t('media.uploading'), percent: percent ?? 0, onCancel },
      detailText: percent === undefined ? t('media.waiting') : t('media.progress', { percent, size }),
    };
  }
  if (state?.status === 'downloading') {
    const { percent } = state;
    const transfer = { label: t('media.downloading'), percent, onCancel: () => library.cancelDownload(item) };
    return { isStored, transfer, detailText: t('media.progress', { percent, size }) };
  }
  if (state?.status === 'failed')
    return { isStored, detailText: getErrorText(state.error, t), downloadHint: t('media.tapToRetry') };
  return { isStored, detailText: size, downloadHint: state && !isStored ? t('media.tapToDownload') : undefined };
}
