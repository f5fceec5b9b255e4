// Connects a NoteSource to the editor page.
import { toByteArray } from 'base64-js';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  type ReactNode,
  type Ref,
} from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { PRIMARY_GRADIENT, TEXT_STYLES } from '../../config/designTokens';
import { useAccountClient } from '../../context/AccountContext';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { listAttachmentIds } from '../../domain/favorite/noteReferences';
import type { BodyEdit, NoteSource } from '../../domain/favorite/noteSource';
import { useOverlays } from '../../hooks/useOverlays';
import { getErrorText } from '../../i18n/translator';
import type { MediaService } from '../../services/media/mediaService';
import type { IncomingFile } from '../../types/media';
import { createEditorHost, type EditorHost } from './editorHost';
import type { EditorStatus, HostMessage, PageEvent } from './editorProtocol';
import NoteBodyPage, { type NoteBodyPageHandle, type NoteBodyPageProps } from './page/NoteBodyPage';
import { useAttachmentAppearances } from './useAttachmentAppearances';
import { useNoteLinks } from './useNoteLinks';
import { useNoteSource } from './useNoteSource';

/** The page scrolls itself, and the toolbar above the keyboard is the app's. */
const WEB_VIEW_PROPS: NoteBodyPageProps['dom'] = {
  scrollEnabled: false,
  hideKeyboardAccessoryView: true,
  contentInsetAdjustmentBehavior: 'never',
  style: { flex: 1 },
};

export interface NoteBodyHandle {
  postMessage(message: HostMessage & { type: 'command' | 'insertAttachment' }): void;
  editBody(edits: BodyEdit[]): void;
}

interface NoteBodyProps {
  ref: Ref<NoteBodyHandle>;
  source: NoteSource;
  autoFocus?: boolean;
  getTickAuthorName?(userId: string): string | undefined;
  onReady(): void;
  onStatusChange(status: EditorStatus): void;
  onFiles(files: IncomingFile[]): void;
}

/** Text that the user pastes from another note refers to attachments that this one lacks. */
async function adoptAttachments(media: MediaService, source: NoteSource, edits: BodyEdit[]): Promise<void> {
  const isKnown = (id: string): boolean => source.getState().attachments.some((attachment) => attachment.id === id);
  const ids = edits.flatMap(({ insert }) => listAttachmentIds(insert)).filter((id) => !isKnown(id));
  if (ids.length === 0) return;
  const items = await (await media.loadLibrary()).listMediaItems(undefined);
  for (const { attachment } of items) if (ids.includes(attachment.id)) source.addAttachment(attachment);
}

export function NoteBody({
  ref,
  source,
  autoFocus,
  getTickAuthorName,
  onReady,
  onStatusChange,
  onFiles,
}: NoteBodyProps): ReactNode {
  const { t, i18n } = useAppTranslation();
  const { media, runInBackground } = useAccountClient();
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const { showToast } = useOverlays();
  const attachments = useNoteSource(source, (state) => state.attachments);
  const isReadOnly = useNoteSource(source, (state) => state.isReadOnly ?? false);
  const appearances = useAttachmentAppearances(attachments);
  const openUrl = useNoteLinks(attachments);
  const pageRef = useRef<NoteBodyPageHandle>(null);
  const hostRef = useRef<EditorHost>(null);
  const postMessage = (message: HostMessage): void => pageRef.current?.receiveMessage?.(message);
  const findTickAuthorName = useEffectEvent((userId: string) => getTickAuthorName?.(userId));
  const showRefusal = useEffectEvent((error: unknown) => showToast({ title: getErrorText(error, t), isError: true }));

  useLayoutEffect(() => {
    const host = createEditorHost(source, {
      postMessage,
      getTickAuthorName: (userId) => findTickAuthorName(userId),
      onRefusal: (error) => showRefusal(error),
    });
    if (hostRef.current) host.connectPage();
    hostRef.current = host;
    return source.subscribe(host.forwardEdits);
  }, [source]);
  useEffect(() => hostRef.current!.forwardEdits([]), [getTickAuthorName]);
  useImperativeHandle(ref, () => ({ postMessage, editBody: (edits) => hostRef.current!.editBody(edits) }));

  function handleEvent(event: PageEvent): void {
    switch (event.type) {
      case 'ready':
        hostRef.current!.connectPage();
        if (autoFocus) postMessage({ type: 'command', command: 'focus' });
        return onReady();
      case 'changes':
        return runInBackground(
          'Adopting pasted attachments',
          adoptAttachments(media, source, hostRef.current!.receiveChanges(event.packet)),
        );
      case 'status':
        return onStatusChange(event.status);
      case 'openUrl':
        return openUrl(event.url);
      case 'files':
        return onFiles(
          event.files.map(({ content, ...file }) => ({
            ...file,
            content: typeof content === 'string' ? new Uint8Array(toByteArray(content)) : content,
          })),
        );
    }
  }

  return (
    <NoteBodyPage
      ref={pageRef}
      dom={WEB_VIEW_PROPS}
      language={i18n.language}
      onEvent={handleEvent}
      settings={{
        isReadOnly,
        attachments: appearances,
        labels: {
          body: t('favorites.bodyLabel'),
          placeholder: t('favorites.bodyPlaceholder'),
          todo: t('favorites.formats.todo'),
          openChat: t('favorites.openChat'),
        },
      }}
      styleVariables={{
        // Android's WebView applies the system's text size itself.
        '--font-size': `${TEXT_STYLES.body.fontSize! * (Platform.OS === 'ios' ? fontScale : 1)}px`,
        '--primary': palette.text.primary,
        '--secondary': palette.text.secondary,
        '--accent': palette.text.accent,
        '--border': palette.inputBorder,
        '--divider': palette.divider,
        '--fill': palette.inputFill,
        '--overlay': palette.overlay,
        '--gradient': `linear-gradient(${PRIMARY_GRADIENT.join()})`,
      }}
    />
  );
}
