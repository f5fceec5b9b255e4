// The Save and Share actions that the platform has for a stored attachment.
import type { TFunction } from 'i18next';
import type { MediaLibrary } from '../../services/media/mediaLibrary';
import type { MediaItem } from '../../types/media';
import type { MenuItem } from '../../types/overlays';

export function getExportActions(
  { device, exportAttachment }: MediaLibrary,
  item: MediaItem,
  t: TFunction,
): MenuItem[] {
  const { save, share } = device.exporters;
  const actions: MenuItem[] = [
    { label: t('common.save'), icon: 'download-outline', onSelect: () => exportAttachment(item, save) },
  ];
  if (share)
    actions.push({ label: t('media.share'), icon: 'share-outline', onSelect: () => exportAttachment(item, share) });
  return actions;
}
