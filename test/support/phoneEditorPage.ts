// Opens the editor as a phone does: alone in a page, under Expo's DOM runtime, behind a fake of the WebView's bridge.
import type { Page } from '@playwright/test';
import { build } from 'esbuild';
import { createEditorHost } from '../../src/components/noteEditor/editorHost';
import { applyBodyEdits } from '../../src/domain/favorite/noteSource';
import { APP_URL } from './browser';
import { PAGE_SETTINGS } from './headlessEditor';

const BRIDGE_DELAY_MS = 25;
const ENTRY_SOURCE = `
  import { registerDOMComponent } from 'expo/dom/internal';
  import NoteBodyPage from './src/components/noteEditor/page/NoteBodyPage';
  registerDOMComponent(NoteBodyPage);
`;

async function bundlePage() {
  const { outputFiles } = await build({
    stdin: { contents: ENTRY_SOURCE, resolveDir: process.cwd() },
    bundle: true,
    write: false,
    jsx: 'automatic',
    // expo-font imports this for server rendering.
    plugins: [
      {
        name: 'node-modules',
        setup(bundler) {
          bundler.onResolve({ filter: /^node:/ }, ({ path }) => ({ path, namespace: 'empty' }));
          bundler.onLoad({ filter: /./, namespace: 'empty' }, () => ({
            contents: 'module.exports = { AsyncLocalStorage: class {} }',
          }));
        },
      },
    ],
    alias: { 'react-native': 'react-native-web' },
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js'],
    loader: { '.ttf': 'dataurl', '.js': 'jsx' },
    define: {
      __DEV__: 'false',
      global: 'window',
      'process.env.NODE_ENV': '"production"',
      'process.env.EXPO_OS': '"web"',
    },
    banner: { js: 'var process = { env: {} };' },
  });
  return outputFiles[0].text;
}

export async function openPhoneEditor(page: Page, bodyMarkdown: string) {
  let traffic = Promise.resolve();
  /** The bridge is asynchronous and keeps the order of its messages. */
  const sendOverBridge = (deliverMessage) => {
    const arrival = new Promise((resolve) => setTimeout(resolve, BRIDGE_DELAY_MS));
    traffic = traffic.then(() => arrival).then(() => page.isClosed() || deliverMessage());
  };
  const postMessage = (message) =>
    sendOverBridge(() => page.evaluate(`window._domRefProxy.receiveMessage(${JSON.stringify(message)})`));
  const state = { title: '', bodyMarkdown, attachments: [] };
  const applyEdits = (edits, externalEdits) => {
    state.bodyMarkdown = applyBodyEdits(state.bodyMarkdown, edits);
    host.forwardEdits(externalEdits);
  };
  const host = createEditorHost({ getState: () => state, editBody: (edits) => applyEdits(edits, []) }, { postMessage });

  await page.exposeFunction('postToApp', (json) =>
    sendOverBridge(() => {
      const event = JSON.parse(json).data?.args?.[0];
      if (event?.type === 'ready') host.connectPage();
      if (event?.type === 'changes') host.receiveChanges(event.packet);
    }),
  );
  const props = {
    language: 'en',
    settings: PAGE_SETTINGS,
    styleVariables: { '--font-size': '15px', '--border': 'gray' },
  };
  const script = await bundlePage();
  const html = `<!doctype html><meta charset="utf-8"><meta name="viewport" content="width=device-width"><div id="root"></div><script>
    window.ReactNativeWebView = { postMessage: postToApp };
    window.$$EXPO_DOM_HOST_OS = 'android';
    window.$$EXPO_INITIAL_PROPS = ${JSON.stringify({ names: ['onEvent'], props })};
  </script><script src="page.js"></script>`;
  await page.route('**/www.bundle/page.js', (route) => route.fulfill({ contentType: 'text/javascript', body: script }));
  await page.route('**/www.bundle/', (route) => route.fulfill({ contentType: 'text/html', body: html }));
  await page.goto(`${APP_URL}/www.bundle/`);
  return {
    getBody: () => state.bodyMarkdown,
    runCommand(command) {
      postMessage({ type: 'command', command });
      return traffic;
    },
    /** Resolves once the page has received the edits. */
    editExternally(edits) {
      applyEdits(edits, edits);
      return traffic;
    },
  };
}
