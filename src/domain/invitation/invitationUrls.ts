// The URL of an invitation. Its token is the fragment, which a browser sends to no server.

export const APP_SCHEME_PREFIX = 'tern://';
/** Other apps add a query to the links that they open. */
const INVITATION_URL_PATTERN = /^(?:tern:\/\/|https?:\/\/[^/]+)?\/?invite\/?(?:\?[^#]*)?#(\w{1,128})/;

/** `baseUrl` ends with a slash. */
export function formatInvitationUrl(baseUrl: string, token: string): string {
  return `${baseUrl}invite#${token}`;
}

/** `url` may be a path. With `baseUrl`, a link to another deployment has no token. */
export function parseInvitationToken(url: string, baseUrl = ''): string | undefined {
  return url.startsWith(baseUrl) ? INVITATION_URL_PATTERN.exec(url)?.[1] : undefined;
}
