import { loggedText, shownProperties, showValue, type Property, type Tree } from '@bonsai/domain';
import { Fragment, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/Chip';
import { Icon } from '@/components/icons/Icon';
import { Meta } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { count } from '@/core/format';
import { SPACE, themedStyles } from '@/core/theme';
import { useCollection } from '@/stores/collection';
import { useFormats } from '@/stores/formats';
import { openSubstrateEditor, openTimeline } from '../navigation/destinations';
import { Fact, FactCard, SectionHeading } from './Fact';

/** One row that opens to the properties without a value, and to the name, which the title shows. */
function FoldedProperties({ treeId, empty }: { treeId: string; empty: Property[] }): ReactNode {
  const styles = useStyles();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Touchable aria-expanded={isOpen} onPress={() => setOpen(!isOpen)} style={styles.fold}>
        <Meta style={styles.foldLabel}>
          {empty.length > 0
            ? `${count(empty.length, 'property', 'properties')} not filled in`
            : 'More'}
        </Meta>
        <Icon name={isOpen ? 'up' : 'down'} size={16} colour="secondary" />
      </Touchable>
      {isOpen && (
        <View style={styles.chips}>
          {[...empty, { key: 'name', label: 'Earlier names' }].map(({ key, label }) => (
            <Chip key={key} label={label} onPress={() => openTimeline(treeId, key)} />
          ))}
        </View>
      )}
    </>
  );
}

/** Each property leads to its timeline. */
export function PropertyFacts({ tree }: { tree: Tree }): ReactNode {
  const formats = useFormats();
  const view = useCollection((all) => all);
  const properties = shownProperties(view)
    .filter(({ kind }) => kind !== 'name')
    .map((property) => ({ property, text: loggedText(property, tree, view) }));
  const filled = properties.filter(({ text }) => text !== '');
  const substrate = view.substrates.get(tree.substrateId ?? '');
  return (
    <>
      <SectionHeading hint="Tap one for its timeline">Properties</SectionHeading>
      <FactCard>
        {filled.map(({ property, text }) => {
          const mix = property.kind === 'substrate' ? substrate : undefined;
          return (
            <Fragment key={property.key}>
              <Fact
                label={property.label}
                value={mix?.name ?? showValue(property, text, formats)}
                onPress={() => openTimeline(tree.id, property.key)}
              />
              {mix && (
                <Fact
                  label="Recipe"
                  value={`Open ${mix.name}`}
                  colour="green"
                  onPress={() => openSubstrateEditor(mix.id)}
                />
              )}
            </Fragment>
          );
        })}
        <FoldedProperties
          treeId={tree.id}
          empty={properties.filter(({ text }) => text === '').map(({ property }) => property)}
        />
      </FactCard>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  fold: {
    marginTop: SPACE.xs,
    borderTopWidth: 1,
    borderColor: palette.border,
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.m,
  },
  foldLabel: { flex: 1 },
  chips: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.s,
    paddingHorizontal: SPACE.m,
  },
}));
