// The press handler of a stored file: it saves the file, or offers Save and Share where the platform has both.
import type { GestureResponderEvent } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import { useOverlays } from '../../hooks/useOverlays';
import { useMenuHandler } from '../common/MenuTarget';
import { getExportActions } from './exportActions';
import type { LoadedAttachmentProps } from './mediaProps';

export function useExportHandler({ library, item }: LoadedAttachmentProps): (event: GestureResponderEvent) => void {
  const { t } = useAppTranslation();
  const { runWithErrorToast } = useOverlays();
  const exportActions = getExportActions(library, item, t);
  const openExportMenu = useMenuHandler(() => exportActions);
  return exportActions.length > 1 ? openExportMenu : () => void runWithErrorToast(exportActions[0]!.onSelect);
}
