import {
  ageOf,
  allKinds,
  lastDone,
  loggedText,
  NO_VALUE,
  shownProperties,
  showValue,
  type Property,
  type Tree,
  type WorkType,
} from '@bonsai/domain';
import { router } from 'expo-router';
import { Fragment, type ReactElement, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/components/Button';
import { Group, GroupRow } from '@/components/Group';
import { Column, Row } from '@/components/Layout';
import { capitalise, count, relativeDay } from '@/core/format';
import { SPACE } from '@/core/theme';
import { useToday } from '@/core/use-today';
import { useCollection } from '@/stores/collection';
import { openSubstrateEditor, openTreeEditor } from '../navigation/destinations';
import { openThenAndNow } from '../navigation/property-destinations';
import { TagsRow } from '../tags/TagsRow';
import { useFormats } from '@/stores/formats';

const FOLLOWED_WORK: readonly WorkType[] = ['water', 'fertilise', 'prune', 'wire', 'repot'];

export function DetailsTab({ tree, header }: { tree: Tree; header: ReactElement }): ReactNode {
  const today = useToday();
  const formats = useFormats();
  const view = useCollection((all) => all);
  const substrate = view.substrates.get(tree.substrateId ?? '');
  const age = ageOf(tree, today);

  function rowsFor(property: Property): ReactNode {
    const { key, kind, label } = property;
    const value =
      kind === 'substrate'
        ? substrate?.name
        : showValue(property, loggedText(property, tree, view), formats);
    return (
      <Fragment key={key}>
        <GroupRow
          label={label}
          value={value ?? NO_VALUE}
          onPress={() => router.navigate(`/tree/property?id=${tree.id}&key=${key}`)}
        />
        {key === 'estGermYear' && age !== null && (
          <GroupRow label="Age" value={age > 0 ? `About ${count(age, 'year')}` : 'Under a year'} />
        )}
        {kind === 'substrate' && substrate && (
          <GroupRow
            label={`Open ${substrate.name}`}
            colour="green"
            onPress={() => openSubstrateEditor(substrate.id)}
          />
        )}
      </Fragment>
    );
  }

  return (
    <ScrollView contentContainerStyle={{ paddingBottom: SPACE.xl }}>
      {header}
      <Row gap="s" wrap style={{ paddingHorizontal: SPACE.l, paddingTop: SPACE.l }}>
        <Column style={{ flexGrow: 1 }}>
          <Button look="outline" icon="pen" label="Edit" onPress={() => openTreeEditor(tree.id)} />
        </Column>
        <Column style={{ flexGrow: 1 }}>
          <Button
            look="outline"
            icon="book"
            label="Tree story"
            onPress={() => router.navigate(`/tree/story?id=${tree.id}`)}
          />
        </Column>
        <Column style={{ flexGrow: 1 }}>
          <Button
            look="outline"
            icon="calendar"
            label="Then and now"
            onPress={() => openThenAndNow(tree.id)}
          />
        </Column>
      </Row>
      <Group heading="Properties">
        {shownProperties(view).map(rowsFor)}
        <TagsRow tree={tree} />
      </Group>
      <Group heading="Last done">
        {allKinds(view.kinds).map(({ key, type, kindId, done, hidden }) => {
          const day = lastDone(view.summaries.get(tree.id), key);
          if (kindId ? !day : hidden || !FOLLOWED_WORK.includes(type)) return null;
          return (
            <GroupRow
              key={key}
              label={done}
              value={day ? capitalise(relativeDay(day, today)) : NO_VALUE}
            />
          );
        })}
      </Group>
    </ScrollView>
  );
}
