// The WebView of DOM components under the phone presets, and a page that implements Expo's bridge protocol through it.
import { ChangeSet, Text } from '@codemirror/state';
import { act, screen } from '@testing-library/react-native';
import { createChangeChannel } from '../../src/components/noteEditor/changeChannel';

const mockPage = { receiveMessage: () => undefined };

jest.mock('expo/src/dom/base', () => ({ getBaseURL: () => 'www.bundle' }));
jest.mock('@expo/dom-webview', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  function injectJavaScript(script) {
    const json = /^window\._domRefProxy\.receiveMessage\((.*)\)$/s.exec(script)?.[1];
    if (json) mockPage.receiveMessage(JSON.parse(json));
  }
  return {
    WebView: function WebView({ ref, onMessage }) {
      useImperativeHandle(ref, () => ({ injectJavaScript }));
      return <View testID="web-view" onMessage={onMessage} />;
    },
  };
});

export async function startEditorPage() {
  await screen.findByTestId('web-view', { includeHiddenElements: true });
  const channel = createChangeChannel(true);
  const messages = [];
  let text = Text.empty;
  const postData = (type, data) =>
    act(
      () =>
        void screen
          .getByTestId('web-view', { includeHiddenElements: true })
          .props.onMessage({ nativeEvent: { data: JSON.stringify({ type, data }) } }),
    );
  const postEvent = (event) => postData('$$native_action', { uid: '1', actionId: 'onEvent', args: [event] });
  mockPage.receiveMessage = (message) => {
    messages.push(message);
    if (message.type === 'load') text = Text.of(message.body.split('\n'));
    if (message.type === 'changes') text = channel.decodeChanges(message.packet).apply(text);
  };
  postData('$$register_dom_imperative_handle_props', ['receiveMessage']);
  postEvent({ type: 'ready' });
  return {
    messages,
    getText: () => text.toString(),
    /** At the end of the text. */
    insertText(insert: string) {
      const changes = ChangeSet.of({ from: text.length, insert }, text.length);
      text = changes.apply(text);
      postEvent({ type: 'changes', packet: channel.encodeChanges(changes) });
    },
  };
}
