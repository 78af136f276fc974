import { ask } from '@/components/overlay/overlays';
import { currentAccount, deleteAccount, signOut } from '@/stores/session';
import { unsentInWords } from '../saving/unsent';

export async function confirmSignOut(): Promise<void> {
  const unsent = await unsentInWords(currentAccount());
  const question = unsent
    ? {
        message: `${unsent} did not reach the server yet, and will be lost.`,
        confirm: 'Sign out and lose them',
      }
    : {
        message: 'Your collection is removed from this device, and stays on the server.',
        confirm: 'Sign out',
        harmless: true,
      };
  if (await ask({ title: 'Sign out?', ...question })) await signOut();
}

export async function confirmDeleteAccount(): Promise<void> {
  const sure = await ask({
    title: 'Delete your account?',
    message:
      'Every garden, tree, record and photo is erased from the server and this device. This cannot be undone.',
    confirm: 'Delete everything',
  });
  if (sure) await deleteAccount();
}
