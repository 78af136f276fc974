import type { SignedIn } from '@bonsai/domain';
import { create } from 'zustand';
import { messageOf } from '@/core/format';
import { Account, scopeOf, type Identity } from '@/services/account';
import { SessionExpired } from '@/services/api/api';
import { storedTokens } from '@/services/api/tokens';
import { newId } from '@/services/device/moment';
import { DEFAULT_SERVER } from '@/services/device/server-address';
import { discardPickedCopies } from '@/services/photos/picker';
import { deviceStorage } from '@/services/storage/device-storage';
import { JsonStore } from '@/services/storage/json-store';

interface Session {
  started: boolean;
  account: Account | null;
  /** What the sign-in form opens with. */
  server: string;
  email: string;
  /** Why the keeper is looking at Sign in. */
  notice: string | null;
}

export const useSession = create<Session>(() => ({
  started: false,
  account: null,
  server: DEFAULT_SERVER,
  email: '',
  notice: null,
}));

const LAST_SIGN_IN = 'last-sign-in';
const store = new JsonStore(deviceStorage, '', newId);

export function currentAccount(): Account {
  const { account } = useSession.getState();
  if (!account) throw new SessionExpired();
  return account;
}

function leave(notice: string | null): void {
  useSession.getState().account?.close();
  useSession.setState({ account: null, notice });
}

/** All that is stored stays, and goes out when the same account signs in again. */
function expire(account: Account): void {
  const kept = account.replica.outbox.entries.length > 0;
  const rest = kept ? ' Your unsent changes are kept, and go out when you do.' : '';
  leave(new SessionExpired().message + rest);
}

async function enter(identity: Identity): Promise<void> {
  const account = new Account(identity);
  await account.open();
  account.syncer.state.subscribe(({ kind }) => {
    if (kind === 'expired' && useSession.getState().account === account) expire(account);
  });
  useSession.setState({
    account,
    server: identity.server,
    email: identity.user.email,
    notice: null,
  });
}

/** Opens the account that was signed in last. It needs no network. */
export async function resumeSession(): Promise<void> {
  try {
    const [stored] = await store.get([LAST_SIGN_IN]);
    const { server = DEFAULT_SERVER, user } = (stored ?? {}) as Partial<Identity>;
    useSession.setState({ server, email: user?.email ?? '' });
    if (user) await enter({ server, user });
  } catch (error) {
    useSession.setState({ notice: messageOf(error) });
  }
  useSession.setState({ started: true });
}

export async function startSession(server: string, { user, ...tokens }: SignedIn): Promise<void> {
  const identity = { server, user };
  await storedTokens(scopeOf(identity)).write(tokens);
  await store.set([[LAST_SIGN_IN, identity]]);
  await enter(identity);
}

async function forget(account: Account): Promise<void> {
  await store.set([[LAST_SIGN_IN, { server: account.identity.server }]]);
  account.close();
  await account.tokens.erase();
  await account.replica.erase();
  discardPickedCopies();
  useSession.setState({ email: '' });
  leave(null);
}

export async function signOut(): Promise<void> {
  const account = currentAccount();
  const tokens = await account.tokens.read();
  await forget(account);
  // Signing out works offline too. The device no longer has the token either way.
  if (tokens) account.api.signOut(tokens.refreshToken).catch(() => undefined);
}

export async function deleteAccount(): Promise<void> {
  const account = currentAccount();
  await account.api.deleteAccount();
  await forget(account);
}
