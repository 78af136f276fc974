import { LIMITS, resetConfirmSchema, resetRequestSchema, serverAddressField } from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { Button } from '@/components/Button';
import { InlineForm } from '@/components/form/InlineForm';
import { TextField } from '@/components/form/TextField';
import { resetPassword } from '@/services/api/reset-password';
import { startSession, useSession } from '@/stores/session';
import { AccountPage, AddressFields, apiAt, PasswordField } from './AccountPage';

const requestSchema = v.object({ ...resetRequestSchema.entries, server: serverAddressField });
type Asked = v.InferOutput<typeof requestSchema>;

function RequestForm({ onSent }: { onSent: (asked: Asked) => void }): ReactNode {
  const { server, email } = useSession();
  const form = useForm({
    resolver: valibotResolver(requestSchema),
    defaultValues: { server, email },
  });
  const send = async (asked: Asked): Promise<void> => {
    await apiAt(asked.server).requestReset(asked.email);
    onSent(asked);
  };
  return (
    <InlineForm form={form} button="Send a code" save={send}>
      {() => <AddressFields />}
    </InlineForm>
  );
}

function ConfirmForm({ server, email }: Asked): ReactNode {
  const form = useForm({
    resolver: valibotResolver(resetConfirmSchema),
    defaultValues: { email, code: '', password: '' },
  });
  const confirm = async (confirmation: v.InferOutput<typeof resetConfirmSchema>): Promise<void> => {
    await startSession(server, await resetPassword(apiAt(server), confirmation));
  };
  return (
    <InlineForm form={form} button="Set password" save={confirm}>
      {(submit) => (
        <>
          <TextField
            name="code"
            label="Code"
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="one-time-code"
          />
          <PasswordField isNew label="New password" onSubmitEditing={submit} />
        </>
      )}
    </InlineForm>
  );
}

export function ResetScreen(): ReactNode {
  const [asked, setAsked] = useState<Asked>();
  const line = asked
    ? `If ${asked.email} has an account, a code is on its way, unless it has had its ${LIMITS.resetCodesADay} codes for the day. The latest code works for ${LIMITS.resetCodeMinutes} minutes. A server that sends no mail writes it to its log.`
    : `We will send a code to your e-mail address. An account is sent at most ${LIMITS.resetCodesADay} codes in 24 hours.`;
  return (
    <AccountPage title="Reset password" line={line}>
      {asked ? <ConfirmForm {...asked} /> : <RequestForm onSent={setAsked} />}
      {asked && (
        <Button look="plain" label="Ask for another code" onPress={() => setAsked(undefined)} />
      )}
    </AccountPage>
  );
}
