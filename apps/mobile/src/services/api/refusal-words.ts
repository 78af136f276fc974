const AWAY = 'The server is not answering just now, though the proxy in front of it is.';
const NOT_OURS =
  'Something other than a Bonsai Records server answered. Check the address, and whether this network has a sign-in page.';
const TOO_SLOW = 'The connection was too slow, and the server stopped waiting.';
const TURNED_AWAY = 'A proxy or firewall on the way to the server turned this away.';

const BY_STATUS: Partial<Record<number, string>> = {
  401: 'A proxy in front of the server asks for a password of its own, which this app cannot give.',
  403: TURNED_AWAY,
  404: NOT_OURS,
  405: NOT_OURS,
  407: 'This network’s proxy asks for a password of its own, which this app cannot give.',
  408: TOO_SLOW,
  413: 'This is larger than the proxy in front of the server lets through. Whoever runs the server can raise its limit on request size.',
  429: 'The server is getting too many requests just now.',
  502: AWAY,
  503: 'The server is busy or is being maintained.',
  504: AWAY,
  507: 'The server has no room left on its disk.',
  511: 'This network wants you to sign in to it first, in a browser.',
};

/** Words for an error that came without any of the server's own, as a proxy's does. */
export function wordsForStatus(status: number): string {
  const general = status >= 500 ? 'The server, or a proxy in front of it, failed.' : TURNED_AWAY;
  return BY_STATUS[status] ?? `${general} Its code for this is ${status}.`;
}
