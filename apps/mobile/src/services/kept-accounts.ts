import { derivedId, type User } from '@bonsai/domain';
import { newId } from './device/moment';
import { deviceStorage } from './storage/device-storage';
import { JsonStore } from './storage/json-store';

export interface Identity {
  /** The address that the keeper last signed in at. */
  server: string;
  /** The server's own id, once a sync has shown that the address is the server's. */
  serverId?: string | undefined;
  user: User;
  /** Made from the first address, and kept when the address changes. */
  scope?: string;
}

/** Names all that the device keeps of one account on one server. Short, as it begins every key. */
export function scopeOf({ server, user, scope }: Identity): string {
  return scope ?? derivedId(server, user.uid).slice(-12);
}

const store = new JsonStore(deviceStorage, 'accounts/', newId);

/** The accounts whose data is on this device, signed in or not. */
export async function keptAccounts(): Promise<Identity[]> {
  const stored = await store.get(await store.keys());
  return stored.filter((value): value is Identity => typeof value === 'object');
}

export function keepAccount(identity: Identity): Promise<void> {
  return store.set([[identity.user.uid, identity]]);
}

export function dropAccount({ user }: Identity): Promise<void> {
  return store.remove([user.uid]);
}

/**
 * Who has just signed in. A server draws each uid at random, so the same uid at a new address is the
 * same account, and it gets the data that the device already holds.
 */
export async function identityAt(server: string, user: User): Promise<Identity> {
  const kept = (await keptAccounts()).find((each) => each.user.uid === user.uid);
  return { ...(kept && { ...kept, scope: scopeOf(kept) }), server, user };
}
