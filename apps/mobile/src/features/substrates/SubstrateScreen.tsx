import {
  addSubstrate,
  editSubstrate,
  LIMITS,
  mixPercentages,
  mixSchema,
  SOIL_SUGGESTIONS,
  type Mix,
  type MixTexts,
  type Substrate,
} from '@bonsai/domain';
import { valibotResolver } from '@hookform/resolvers/valibot';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { FormScreen } from '@/components/form/FormScreen';
import { FormScroll } from '@/components/form/FormScroll';
import { FormInput, TextField, useProblems } from '@/components/form/TextField';
import { Gone } from '@/components/Gone';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { formatNumber } from '@/core/format';
import { currentCollection } from '@/stores/collection';
import { commit } from '../saving/commit';
import { useTellOpener } from '../navigation/after-saving';
import { Suggestions } from '../fields/Suggestions';

const NEW_COMPONENT = { type: '', parts: '1' };

interface RowProps {
  index: number;
  percentage: number | null | undefined;
  onRemove: (() => void) | undefined;
}

function ComponentRow({ index, percentage, onRemove }: RowProps): ReactNode {
  const [type, parts] = [`components.${index}.type`, `components.${index}.parts`];
  const problems = useProblems(type, parts);
  const label = `Component ${index + 1}`;
  return (
    <Field label={`${label} and its parts`} problem={problems}>
      <Row gap="s" wrap>
        <FormInput
          name={type}
          label={label}
          placeholder="akadama"
          autoCapitalize="none"
          style={styles.type}
        />
        <FormInput
          name={parts}
          label={`Parts of ${label.toLowerCase()}`}
          inputMode="decimal"
          style={styles.parts}
        />
        <Text kind="figure" colour="green" centred style={styles.share}>
          {typeof percentage === 'number' ? `${formatNumber(percentage)}%` : '–'}
        </Text>
        {onRemove && (
          <IconButton icon="close" label={`Remove ${label.toLowerCase()}`} onPress={onRemove} />
        )}
      </Row>
      <Suggestions name={type} candidates={SOIL_SUGGESTIONS} />
    </Field>
  );
}

function SubstrateForm({ substrate }: { substrate: Substrate | undefined }): ReactNode {
  const tellOpener = useTellOpener();
  const defaultValues: MixTexts = {
    name: substrate?.name ?? '',
    components: substrate?.components.map(({ type, parts }) => ({
      type,
      parts: formatNumber(parts),
    })) ?? [NEW_COMPONENT],
  };
  const form = useForm({ resolver: valibotResolver(mixSchema), defaultValues });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'components' });
  const typed = useWatch({ control: form.control, name: 'components' });
  const percentages = mixPercentages(typed.map(({ parts }) => parts));

  const saveMix = async (mix: Mix): Promise<void> => {
    const label = `Saved ${mix.name}`;
    if (substrate) return void (await commit(label, () => editSubstrate(substrate, mix)));
    const { writes } = await commit(label, (_, moment) => addSubstrate(mix, moment), {
      undoable: false,
    });
    tellOpener(writes[0].row.id);
  };
  return (
    <FormScreen
      title={substrate ? 'Edit substrate' : 'Add substrate'}
      form={form}
      button="Save"
      save={saveMix}
    >
      <FormScroll>
        <TextField name="name" label="Name" placeholder="Conifer mix" autoFocus={!substrate} />
        {fields.map(({ id }, index) => (
          <ComponentRow
            key={id}
            index={index}
            percentage={percentages[index]}
            onRemove={fields.length > 1 ? () => remove(index) : undefined}
          />
        ))}
        {fields.length < LIMITS.components && (
          <Button
            look="outline"
            icon="plus"
            label="Add component"
            onPress={() => append(NEW_COMPONENT)}
          />
        )}
      </FormScroll>
    </FormScreen>
  );
}

export function SubstrateScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const [substrate] = useState(() => currentCollection().substrates.get(id ?? ''));
  return id && !substrate ? <Gone what="substrate" /> : <SubstrateForm substrate={substrate} />;
}

const styles = StyleSheet.create({
  type: { flexGrow: 1, flexBasis: 100 },
  parts: { width: 64, textAlign: 'center' },
  share: { minWidth: 44 },
});
