import { fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { useConversationPreload } from '../../components/conversation/useConversationPreload';
import { MessageResult } from '../../components/search/MessageResult';
import { getOrderKey } from '../../domain/message/messageRules';
import { useChatOpener } from '../../hooks/useChatOpener';

/** Never resolves, so a press that waited for the read would open nothing. */
const preloadChat = jest.fn(() => new Promise(() => undefined));
const mockClient = { userId: 'alice', messaging: { repository: { preloadChat } }, runInBackground: jest.fn() };
const mockNavigation = { openDetail: jest.fn(), openMessage: jest.fn() };
const mockReadExport = jest.fn();

jest.mock('../../context/AccountContext', () => ({ useAccountClient: () => mockClient }));
jest.mock('../../context/DateFormatContext', () => ({ useDateFormat: () => new Proxy({}, { get: () => String }) }));
jest.mock('../../context/TranslationContext', () => ({ useAppTranslation: () => ({ t: String }) }));
jest.mock('../../hooks/useAppNavigation', () => ({ useAppNavigation: () => mockNavigation }));
jest.mock('../../hooks/useChat', () => ({
  useChat: (id) => ({ id, kind: 'group', title: 'Hiking' }),
  useMemberProfiles: () => ({}),
}));
jest.mock('../../components/conversation/MessageRow', () =>
  Object.defineProperty({}, 'MessageRow', { get: () => mockReadExport() }),
);

beforeEach(() => jest.useFakeTimers().clearAllMocks());

test('a chat row reads its messages only if it stays mounted with that chat for 250 ms', () => {
  const { rerender, unmount } = renderHook(useChatOpener, { initialProps: 'recycled' });
  jest.advanceTimersByTime(249);
  rerender('visible');
  jest.advanceTimersByTime(250);
  rerender('unmounted');
  unmount();
  jest.advanceTimersByTime(250);
  expect(preloadChat.mock.calls).toEqual([['visible']]);
});

test('a chat row reads at the start of a press, and opens before the read ends', () => {
  const { onPressIn, onPress } = renderHook(() => useChatOpener('chat')).result.current;
  onPressIn();
  expect(preloadChat.mock.calls).toEqual([['chat']]);
  onPress();
  expect(mockNavigation.openDetail).toHaveBeenCalledWith('Conversation', { conversationId: 'chat' });
});

const MESSAGE = { id: 'match', conversationId: 'chat', senderId: 'alice', kind: 'text', body: 'Ferry', createdAt: 1 };

test.each([
  ['the page of a sent message', 2, getOrderKey({ ...MESSAGE, serverAt: 2 })],
  ['the newest page for an unsent message', null, undefined],
])('a search result reads %s at the start of a press', (_description, serverAt, expectedKey) => {
  render(<MessageResult message={{ ...MESSAGE, serverAt }} terms={['ferry']} />);
  expect(preloadChat).not.toHaveBeenCalled();
  fireEvent(screen.getByTestId('search-result'), 'pressIn');
  expect(preloadChat.mock.calls).toEqual([['chat', expectedKey]]);
  fireEvent.press(screen.getByTestId('search-result'), { nativeEvent: {} });
  expect(mockNavigation.openMessage).toHaveBeenCalledWith('chat', 'match');
});

test("the chat list loads the conversation's modules once, after its first render", () => {
  renderHook(useConversationPreload).unmount();
  const { rerender } = renderHook(useConversationPreload);
  expect(mockReadExport).not.toHaveBeenCalled();
  jest.advanceTimersByTime(200);
  rerender();
  jest.advanceTimersByTime(200);
  expect(mockReadExport).toHaveBeenCalledTimes(1);
});
