import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Column } from '@/components/Layout';
import { ask } from '@/components/overlay/overlays';
import { attempt } from '@/components/overlay/toast';
import { Text } from '@/components/Text';
import type { Identity } from '@/services/kept-accounts';
import { eraseKeptAccount, useSession } from '@/stores/session';

async function confirmErase(identity: Identity): Promise<void> {
  const sure = await ask({
    title: 'Erase it from this device?',
    message: `Unsent changes and photos of ${identity.user.email} will be gone for good. If the server was restored or the account was deleted, this may be the last copy of the whole collection.`,
    confirm: 'Erase',
  });
  if (sure) await eraseKeptAccount(identity);
}

/** The collections that wait on this device for their password. */
export function KeptAccounts(): ReactNode {
  const kept = useSession((session) => session.kept);
  return kept.map((identity) => (
    <Column key={identity.user.uid} gap="s">
      <Text kind="meta" colour="secondary" centred>
        {`The collection of ${identity.user.email} is kept on this device, and opens with its password.`}
      </Text>
      <Button
        look="danger"
        label="Erase it from this device"
        spoken={`Erase it from this device: ${identity.user.email}`}
        onPress={() => attempt(() => confirmErase(identity))}
      />
    </Column>
  ));
}
