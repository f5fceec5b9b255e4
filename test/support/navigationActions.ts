// Events that the navigation tests cause: incoming calls, dropped files and browser history.
import { readDocument } from './accounts';
import { getButton } from './browser';
import { sendCallRequest } from './calls';

/** Rings `page` from a caller that has no browser. Resolves to a function that hangs up. */
export async function ringDevice(page, caller, callee) {
  const { id: callId } = await sendCallRequest(caller, { action: 'start', calleeId: callee.id });
  await getButton(page.getByRole('dialog'), 'Accept').waitFor();
  return () => sendCallRequest(caller, { action: 'hangUp', callId });
}

/** Resolves to whether the app kept the browser from opening the file. */
export function dropFile(locator, fileName = 'plan.txt') {
  return locator.evaluate((target, name) => {
    const dataTransfer = new DataTransfer();
    dataTransfer.items.add(new File(['content'], name, { type: 'text/plain' }));
    return !target.dispatchEvent(new DragEvent('drop', { bubbles: true, cancelable: true, dataTransfer }));
  }, fileName);
}

/** Like `page.goBack`, but also resolves when the app undoes the traversal. Does nothing at either end of the history. */
export function traverseHistory(page, delta: 1 | -1) {
  return page.evaluate(`navigation.${delta > 0 ? 'canGoForward' : 'canGoBack'} && new Promise((resolve) => {
    addEventListener('popstate', () => resolve(), { once: true });
    history.go(${delta});
  })`);
}

export async function isMessageRead(conversationId: string, messageId: string, reader) {
  const [message, membership] = await Promise.all(
    [`messages/${messageId}`, `members/${reader.id}`].map((path) =>
      readDocument(`conversations/${conversationId}/${path}`),
    ),
  );
  return membership.lastReadAt >= message.serverAt;
}
