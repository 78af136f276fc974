import type { ReactNode } from 'react';
import { FormScroll } from '@/components/form/FormScroll';
import { TextField, type InputProps } from '@/components/form/TextField';
import { Drawing } from '@/components/icons/Drawing';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import type { Api } from '@/services/api/api';
import { createHttpApi } from '@/services/api/http-api';
import { NO_TOKENS } from '@/services/api/tokens';
import { CAN_CHOOSE_SERVER } from '@/services/device/server-address';

export const apiAt = (server: string): Api => createHttpApi(server, NO_TOKENS);

interface Props {
  title: string;
  line: string;
  first?: boolean;
  children: ReactNode;
}

export function AccountPage({ title, line, first, children }: Props): ReactNode {
  return (
    <Screen title={title} place={first ? 'first' : 'pushed'}>
      <FormScroll>
        <Column style={{ alignItems: 'center' }}>
          <Drawing size={112} />
          <Text kind="title">Bonsai Records</Text>
          <Text colour="secondary" centred>
            {line}
          </Text>
        </Column>
        {children}
      </FormScroll>
    </Screen>
  );
}

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

export function ServerField(): ReactNode {
  return (
    <TextField
      name="server"
      label="Server"
      placeholder="bonsai.example.com"
      inputMode="url"
      {...VERBATIM}
    />
  );
}

/** Where the account is, and whose it is. */
export function AddressFields(): ReactNode {
  return (
    <>
      {CAN_CHOOSE_SERVER && <ServerField />}
      <TextField
        name="email"
        label="E-mail"
        placeholder="name@example.com"
        inputMode="email"
        autoComplete="email"
        {...VERBATIM}
      />
    </>
  );
}

export function PasswordField({
  isNew,
  ...rest
}: Partial<InputProps> & { isNew: boolean }): ReactNode {
  return (
    <TextField
      name="password"
      label="Password"
      secureTextEntry
      autoComplete={isNew ? 'new-password' : 'current-password'}
      placeholder={isNew ? 'At least 8 characters' : ''}
      {...VERBATIM}
      {...rest}
    />
  );
}
