import { fieldsOf, loggedText, showValue, unitOf, type Property, type Tree } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { Column, Row } from '@/components/Layout';
import { Meta, Text } from '@/components/Text';
import { useNames } from '@/stores/collection';
import { useFormats } from '@/stores/formats';
import { numberKeys } from './number-keys';

interface Props {
  tree: Tree;
  properties: readonly Property[];
  /** Moves on from the field with this name. */
  onNext: (name: string) => void;
}

export const roundFieldName = (treeId: string, field: string): `trees.${string}` =>
  `trees.${treeId}.${field}`;

/** One tree of a round: an empty field for each value, above what the tree holds now. */
export function RoundRow({ tree, properties, onNext }: Props): ReactNode {
  const [formats, names] = [useFormats(), useNames()];
  return (
    <Card>
      <Column padded gap="xs">
        <Text kind="name">{tree.name}</Text>
        <Row gap="m" wrap style={{ alignItems: 'flex-start' }}>
          {properties.map((property) => {
            const unit = unitOf(property, formats.units);
            const isNumeric = property.kind === 'length' || property.kind === 'number';
            // Side by side, labels with a unit would wrap, so the fields show it instead.
            const hasSides = fieldsOf(property).length > 1;
            const isNarrow = isNumeric && !hasSides;
            const last = loggedText(property, tree, names);
            return (
              <Column
                key={property.key}
                gap="xs"
                style={{ flexGrow: 1, flexBasis: isNarrow ? '40%' : '100%' }}
              >
                <Row gap="s" style={{ alignItems: 'flex-start' }}>
                  {fieldsOf(property).map((field) => {
                    const name = roundFieldName(tree.id, field);
                    const side =
                      (property.kind === 'length' && property.sides[field]) || property.label;
                    const label = unit ? `${side} (${unit})` : side;
                    return (
                      // A list reuses its rows, and the form has to learn each new field's input.
                      <Column key={name} grow>
                        <TextField
                          name={name}
                          label={hasSides ? side : label}
                          placeholder={hasSides ? unit : undefined}
                          aria-label={`${label} of ${tree.name}`}
                          {...(isNumeric && numberKeys(unit))}
                          enterKeyHint="next"
                          submitBehavior="submit"
                          blurOnSubmit={false}
                          onSubmitEditing={() => onNext(name)}
                        />
                      </Column>
                    );
                  })}
                </Row>
                {last !== '' && <Meta>{`Last: ${showValue(property, last, formats)}`}</Meta>}
              </Column>
            );
          })}
        </Row>
      </Column>
    </Card>
  );
}
