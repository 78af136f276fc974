import { serverAddressField, signInSchema } from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { InlineForm } from '@/components/form/InlineForm';
import { showToast } from '@/components/overlay/toast';
import { goBack } from '@/components/Screen';
import { signInAtNewAddress } from '@/services/api/sign-in-at';
import { currentAccount, startSession, useSession } from '@/stores/session';
import { AccountPage, apiAt, PasswordField, ServerField } from './AccountPage';

const schema = v.object({ server: serverAddressField, password: signInSchema.entries.password });

async function changeAddress({ server, password }: v.InferOutput<typeof schema>): Promise<void> {
  const { identity } = currentAccount();
  await startSession(server, await signInAtNewAddress(apiAt(server), identity, password));
  goBack();
  showToast({ message: `Now syncing with ${server}` });
}

export function ServerAddressScreen(): ReactNode {
  const server = useSession((session) => session.server);
  const form = useForm({
    resolver: valibotResolver(schema),
    defaultValues: { server, password: '' },
  });
  return (
    <AccountPage
      title="Server address"
      line="If your server has a new address, sign in there. Everything on this device stays, and unsent changes go out."
    >
      <InlineForm form={form} button="Use this address" save={changeAddress}>
        {(submit) => (
          <>
            <ServerField />
            <PasswordField isNew={false} onSubmitEditing={submit} />
          </>
        )}
      </InlineForm>
    </AccountPage>
  );
}
