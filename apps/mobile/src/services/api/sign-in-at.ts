import { Refusal, type SignedIn } from '@bonsai/domain';
import type { Identity } from '../kept-accounts';
import type { Api } from './api';

const anotherServer = (): Refusal =>
  new Refusal(
    400,
    'server',
    'This is another server than the one that holds your collection. To use it, sign out first.',
  );

/** Signs in to the same account at a new address. Another server is not even given the password. */
export async function signInAtNewAddress(
  api: Api,
  { serverId, user }: Identity,
  password: string,
): Promise<SignedIn> {
  if (serverId && serverId !== (await api.serverId())) throw anotherServer();
  const signedIn = await api.signIn({ email: user.email, password });
  if (signedIn.user.uid === user.uid) return signedIn;
  await api.signOut(signedIn.refreshToken);
  throw anotherServer();
}
