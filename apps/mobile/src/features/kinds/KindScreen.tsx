import { addKind, allKinds, editKind, kindSchema, type WorkKind } from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Field } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { FormScroll } from '@/components/form/FormScroll';
import { TextField } from '@/components/form/TextField';
import { Gone } from '@/components/Gone';
import { Icon } from '@/components/icons/Icon';
import { Row } from '@/components/Layout';
import { Meta } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, themedStyles } from '@/core/theme';
import { currentCollection, useKinds } from '@/stores/collection';
import { commit } from '../saving/commit';
import { KIND_ICONS } from './kind-icons';
import { TypeField } from './TypeField';

function IconField(): ReactNode {
  const styles = useStyles();
  const { field } = useController<{ icon: string }>({ name: 'icon' });
  return (
    <Field label="Icon">
      <Row gap="s" wrap role="radiogroup" aria-label="Icon">
        {KIND_ICONS.map(([icon, name]) => {
          const chosen = field.value === icon;
          return (
            <Touchable
              key={icon}
              role="radio"
              aria-label={name}
              aria-checked={chosen}
              onPress={() => field.onChange(icon)}
              style={[styles.icon, chosen && styles.chosen]}
            >
              <Icon name={icon} colour={chosen ? 'onGreen' : 'green'} />
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

function KindForm({ opened }: { opened: WorkKind | undefined }): ReactNode {
  const form = useForm({
    resolver: valibotResolver(kindSchema(useKinds(), opened?.key)),
    defaultValues: {
      name: opened?.name ?? '',
      icon: opened?.icon ?? 'tree',
      type: opened?.type ?? 'note',
    },
  });
  return (
    <FormScreen
      title={opened ? 'Edit kind of work' : 'Add a kind of work'}
      form={form}
      button="Save"
      save={async (plan) => {
        await (opened
          ? commit(`Saved ${plan.name}`, (view) => editKind(opened, plan, view))
          : commit(`Added ${plan.name}`, (view, moment) => addKind(plan, view, moment)));
      }}
    >
      <FormScroll>
        <TextField name="name" label="Name" placeholder="Turn the pot" autoFocus={!opened} />
        <IconField />
        {!opened && <TypeField label="Counts as" offers={({ kindId }) => !kindId} />}
        {!opened && (
          <Meta>
            It asks for the same details as that work, and counts when you look for that work. This
            cannot be changed later.
          </Meta>
        )}
      </FormScroll>
    </FormScreen>
  );
}

export function KindScreen(): ReactNode {
  const { key } = useLocalSearchParams<{ key?: string }>();
  const [opened] = useState(() =>
    allKinds(currentCollection().kinds).find((kind) => kind.key === key),
  );
  return key && !opened ? <Gone what="kind of work" /> : <KindForm opened={opened} />;
}

const useStyles = themedStyles((palette) => ({
  icon: {
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  chosen: { borderColor: palette.green, backgroundColor: palette.green },
}));
