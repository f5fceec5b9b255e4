import { findLinks } from '../../../utils/links';
import { formatInvitationUrl, parseInvitationToken } from '../invitationUrls';

const TOKEN = '0123456789abcdef0123456789abcdef';
const APP_URL = 'https://tern.example.com/';

test.each([APP_URL, 'tern://', '/'])('the token of a link under %s is its fragment', (baseUrl) => {
  const url = formatInvitationUrl(baseUrl, TOKEN);
  expect(new URL(url, APP_URL).hash).toBe(`#${TOKEN}`);
  expect(parseInvitationToken(url)).toBe(TOKEN);
});

test.each([
  [`Join us (${APP_URL}invite#${TOKEN}).`, TOKEN],
  [`${APP_URL}invite#${TOKEN}から参加して`, TOKEN],
  [`${APP_URL}invite/?fbclid=1#${TOKEN}`, TOKEN],
  [`tern.example.com/invite#${TOKEN}`, TOKEN],
  [`https://tern.example.com.other.test/invite#${TOKEN}`, undefined],
  [`${APP_URL}chats/invite#${TOKEN}`, undefined],
])('the link in %s has the token %s', (text, expectedToken) => {
  expect(parseInvitationToken(findLinks(text)[0].url, APP_URL)).toBe(expectedToken);
});
