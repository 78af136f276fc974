import { serverAddressField, signInSchema, signUpSchema } from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '@/components/Button';
import { InlineForm } from '@/components/form/InlineForm';
import { Column } from '@/components/Layout';
import { Problem } from '@/components/Text';
import { startSession, useSession } from '@/stores/session';
import { AccountPage, AddressFields, apiAt, PasswordField } from './AccountPage';
import { KeptAccounts } from './KeptAccounts';

const WAYS = {
  signIn: { button: 'Sign in', schema: signInSchema },
  signUp: { button: 'Create account', schema: signUpSchema },
};

function EntryForm({ way }: { way: keyof typeof WAYS }): ReactNode {
  const { button, schema } = WAYS[way];
  const { server, email } = useSession();
  const form = useForm({
    resolver: valibotResolver(v.object({ ...schema.entries, server: serverAddressField })),
    values: { server, email, password: '' },
  });
  const onward = (route: '/sign-up' | '/reset') => () => {
    useSession.setState({
      server: form.getValues('server'),
      email: String(form.getValues('email')),
    });
    router.navigate(route);
  };
  return (
    <>
      <InlineForm
        form={form}
        button={button}
        save={async ({ server: address, ...credentials }) =>
          startSession(address, await apiAt(address)[way](credentials))
        }
      >
        {(submit) => (
          <>
            <AddressFields />
            <PasswordField isNew={way === 'signUp'} onSubmitEditing={submit} />
          </>
        )}
      </InlineForm>
      {way === 'signIn' && (
        <Column gap="xs">
          <Button look="outline" label="Sign up" onPress={onward('/sign-up')} />
          <Button look="plain" label="Forgot your password?" onPress={onward('/reset')} />
        </Column>
      )}
    </>
  );
}

export function SignInScreen(): ReactNode {
  const notice = useSession((session) => session.notice);
  return (
    <AccountPage first title="Sign in" line="The life of every tree, written down.">
      <Problem>{notice ?? undefined}</Problem>
      <EntryForm way="signIn" />
      <KeptAccounts />
    </AccountPage>
  );
}

export function SignUpScreen(): ReactNode {
  return (
    <AccountPage title="Sign up" line="One collection, on all of your devices.">
      <EntryForm way="signUp" />
    </AccountPage>
  );
}
