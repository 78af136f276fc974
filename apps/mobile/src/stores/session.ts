import type { SignedIn } from '@bonsai/domain';
import { create } from 'zustand';
import { messageOf } from '@/core/format';
import { Account } from '@/services/account';
import { SessionExpired } from '@/services/api/api';
import { storedTokens } from '@/services/api/tokens';
import { exportFile } from '@/services/device/export-file';
import { newId } from '@/services/device/moment';
import { DEFAULT_SERVER } from '@/services/device/server-address';
import {
  dropAccount,
  identityAt,
  keepAccount,
  keptAccounts,
  scopeOf,
  type Identity,
} from '@/services/kept-accounts';
import { discardPickedCopies } from '@/services/photos/picker';
import { deviceStorage } from '@/services/storage/device-storage';
import { JsonStore } from '@/services/storage/json-store';
import { forgetPicked } from './preferences';

interface Session {
  started: boolean;
  /** The share of the records that the first start after an upgrade has indexed. */
  indexed: number | null;
  account: Account | null;
  /** What the sign-in form opens with. */
  server: string;
  email: string;
  /** Why the keeper is looking at Sign in. */
  notice: string | null;
  /** While nobody is signed in: the accounts whose data is on this device. */
  kept: Identity[];
}

export const useSession = create<Session>(() => ({
  started: false,
  indexed: null,
  account: null,
  server: DEFAULT_SERVER,
  email: '',
  notice: null,
  kept: [],
}));

const LAST_SIGN_IN = 'last-sign-in';
const store = new JsonStore(deviceStorage, '', newId);

export function currentAccount(): Account {
  const { account } = useSession.getState();
  if (!account) throw new SessionExpired();
  return account;
}

async function leave(notice: string | null): Promise<void> {
  useSession.getState().account?.close();
  useSession.setState({ account: null, notice });
  useSession.setState({ kept: await keptAccounts() });
}

/**
 * With its tokens gone, the account opens again only by its password, offline too. All else stays,
 * since after a restore it may be the last copy.
 */
async function expire(account: Account): Promise<void> {
  const kept = account.replica.outbox.entries.length > 0;
  const rest = kept ? ' Your unsent changes are kept, and go out when you do.' : '';
  await Promise.all([account.tokens.erase(), leave(new SessionExpired().message + rest)]);
}

/** Only a sync shows that the address is the account's own server, so its id is taken after one. */
async function learnServerId(account: Account): Promise<void> {
  const serverId = await account.api.serverId();
  if (serverId === account.identity.serverId || account.isClosed) return;
  account.identity.serverId = serverId;
  await keepAccount(account.identity);
}

async function enter(identity: Identity): Promise<void> {
  const account = new Account(identity);
  await account.open((indexed) => useSession.setState({ indexed }));
  let learning: Promise<unknown> | undefined;
  account.syncer.state.subscribe(({ kind }) => {
    if (account.isClosed) return;
    if (kind === 'expired') void expire(account);
    if (kind === 'ok') learning ??= learnServerId(account).catch(() => undefined);
  });
  useSession.setState({
    account,
    server: identity.server,
    email: identity.user.email,
    notice: null,
  });
}

/** Opens the account that was signed in last, unless its sign-in has ended. It needs no network. */
export async function resumeSession(): Promise<void> {
  try {
    const [stored] = await store.get([LAST_SIGN_IN]);
    const { server = DEFAULT_SERVER, user } = (stored ?? {}) as Partial<Identity>;
    useSession.setState({ server, email: user?.email ?? '' });
    const identity = user && (await identityAt(server, user));
    // A sign-in from before accounts were listed joins the list. A full device must still open.
    if (identity && !identity.scope) await keepAccount(identity).catch(() => undefined);
    if (identity && (await storedTokens(scopeOf(identity)).read())) await enter(identity);
    else await leave(identity ? new SessionExpired().message : null);
  } catch (error) {
    useSession.setState({ notice: messageOf(error) });
  }
  useSession.setState({ started: true });
}

/** Also moves the open account to a new address, once the keeper has signed in there. */
export async function startSession(server: string, { user, ...tokens }: SignedIn): Promise<void> {
  const identity = await identityAt(server, user);
  await keepAccount(identity);
  // The address is stored first, so that a crash never leaves the new tokens with the old one.
  await store.set([[LAST_SIGN_IN, { server, user }]]);
  useSession.getState().account?.close();
  await storedTokens(scopeOf(identity)).write(tokens);
  await enter(identity);
}

async function forget(account: Account): Promise<void> {
  // A device that is too full to note the server's address must still be able to sign out.
  await store
    .set([[LAST_SIGN_IN, { server: useSession.getState().server }]])
    .catch(() => store.remove([LAST_SIGN_IN]));
  account.close();
  await account.tokens.erase();
  await account.replica.erase();
  await dropAccount(account.identity);
  forgetPicked();
  discardPickedCopies();
  exportFile.discard();
  useSession.setState({ email: '' });
  await leave(null);
}

export function eraseKeptAccount(identity: Identity): Promise<void> {
  return forget(new Account(identity));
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
