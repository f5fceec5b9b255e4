// The body editor as an Expo DOM component: a page in a WebView on phones, and a part of the app's page on desktop.
'use dom';

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { fromByteArray } from 'base64-js';
import { Asset } from 'expo-asset';
import { IS_DOM, useDOMImperativeHandle, type DOMImperativeFactory, type DOMProps } from 'expo/dom';
import { useEffect, useEffectEvent, useRef, type ReactNode, type Ref } from 'react';
import { registerFontFaces } from '../../../utils/fontFaces';
import type { HostMessage, PageEvent, PageSettings } from '../editorProtocol';
import { createEditorController, type EditorController } from './editorController';

/** Expo's page has no policy of its own. */
const CONTENT_SECURITY_POLICY =
  "img-src 'self' file: data:; connect-src 'self'; media-src 'none'; object-src 'none'; frame-src 'none'; base-uri 'none'; form-action 'none'";

if (IS_DOM) {
  const policy = { httpEquiv: 'Content-Security-Policy', content: CONTENT_SECURITY_POLICY };
  document.head.append(Object.assign(document.createElement('meta'), policy));
  registerFontFaces({
    Inter_400Regular: Asset.fromModule(Inter_400Regular).uri,
    Inter_700Bold: Asset.fromModule(Inter_700Bold).uri,
  });
}

export interface NoteBodyPageHandle {
  receiveMessage?(message: HostMessage): void;
}

export interface NoteBodyPageProps {
  ref: Ref<NoteBodyPageHandle>;
  dom?: DOMProps;
  language: string;
  /** The custom properties that editorTheme.ts reads. */
  styleVariables: Record<string, string>;
  settings: PageSettings;
  onEvent(event: PageEvent): void;
}

export default function NoteBodyPage({
  ref,
  language,
  styleVariables,
  settings,
  onEvent,
}: NoteBodyPageProps): ReactNode {
  const parentRef = useRef<HTMLDivElement>(null);
  const controllerRef = useRef<EditorController>(null);
  const postEvent = useEffectEvent(onEvent);
  const getSettings = useEffectEvent(() => settings);
  useDOMImperativeHandle(
    ref as Ref<DOMImperativeFactory>,
    () => ({ receiveMessage: (message) => controllerRef.current?.receiveMessage(message as HostMessage) }),
    [],
  );

  useEffect(() => {
    async function postFiles(pastedFiles: File[]): Promise<void> {
      const files = pastedFiles.map(async (file) => ({
        fileName: file.name,
        mime: file.type,
        content: IS_DOM ? fromByteArray(new Uint8Array(await file.arrayBuffer())) : file,
      }));
      postEvent({ type: 'files', files: await Promise.all(files) });
    }
    const controller = createEditorController({
      parent: parentRef.current!,
      settings: getSettings(),
      postEvent: (event) => postEvent(event),
      onFiles: postFiles,
    });
    controllerRef.current = controller;
    // The text is no prop, because a WebView that the system has killed reloads with its first props.
    postEvent({ type: 'ready' });
    return controller.destroyEditor;
  }, []);
  useEffect(() => controllerRef.current?.applySettings(settings), [settings]);

  return (
    <div
      ref={parentRef}
      lang={language}
      style={{ position: IS_DOM ? 'fixed' : 'absolute', inset: 0, ...styleVariables }}
    />
  );
}
