export const INVITATION_PATH = '/invite';
export const INVITATION_TOKEN_BYTE_COUNT = 16;

const TOKEN_PATTERN = new RegExp(`^[\\da-f]{${2 * INVITATION_TOKEN_BYTE_COUNT}}(?=\\W*$)`);

/** The token is the fragment, which a browser puts in neither a request line nor a Referer. */
export function buildInvitationUrl(serverUrl: string, token: string): string {
  return `${serverUrl}${INVITATION_PATH}#${token}`;
}

/** Reads the token of a link or its fragment, without the punctuation that a message appended. */
export function findInvitationToken(text: string): string | null {
  const fragment = text.slice(text.indexOf('#') + 1).replace(/[\s\p{Cf}]/gu, '');
  return TOKEN_PATTERN.exec(fragment.toLowerCase())?.[0] ?? null;
}
