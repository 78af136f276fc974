import type { FormSchema } from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { TextField } from '@/components/form/TextField';
import { Column } from '@/components/Layout';
import { SheetForm } from '@/components/overlay/SheetForm';

interface Props {
  schema: FormSchema<{ name: string }, { name: string }>;
  name: string;
  example: string;
  button: string;
  save: (name: string) => Promise<unknown>;
  children?: ReactNode;
}

/** The content of a sheet that asks for one name. */
export function NameForm({ schema, name, example, button, save, children }: Props): ReactNode {
  const form = useForm({ resolver: valibotResolver(schema), defaultValues: { name } });
  return (
    <Column padded>
      <SheetForm form={form} button={button} save={(values) => save(values.name)}>
        {(submit) => (
          <>
            <TextField
              name="name"
              label="Name"
              placeholder={example}
              autoFocus
              onSubmitEditing={submit}
            />
            {children}
          </>
        )}
      </SheetForm>
    </Column>
  );
}
