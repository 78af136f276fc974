import {
  compareDays,
  isDay,
  knownSpan,
  nearestPhoto,
  shownProperties,
  showValue,
  timelineOf,
  type Day,
  type Photo,
  type Tree,
} from '@bonsai/domain';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/Button';
import { DayInput } from '@/components/form/DayInput';
import { Field } from '@/components/form/Field';
import { Column, Row } from '@/components/Layout';
import { Reading } from '@/components/Reading';
import { Screen } from '@/components/Screen';
import { Meta, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { count, formatDay } from '@/core/format';
import { RADIUS, SPACE, themedStyles } from '@/core/theme';
import { useToday } from '@/core/use-today';
import { useCollection, useNames } from '@/stores/collection';
import { useFormats } from '@/stores/formats';
import { useHistoryRows } from '@/stores/history-rows';
import { openPhoto, openTimeline } from '../navigation/destinations';
import { treeRoute } from '../navigation/tree-route';
import { PhotoImage } from '../photos/PhotoImage';

const TITLE = 'Then and now';

interface SideProps {
  label: string;
  day: string;
  photo: Photo | undefined;
  aspectRatio: number;
  onChange: (day: string) => void;
}

function Side({ label, day, photo, aspectRatio, onChange }: SideProps): ReactNode {
  const styles = useStyles();
  const today = useToday();
  return (
    <Column grow gap="s">
      <Field label={label}>
        <DayInput label={label} day={day} latest={today} onChange={onChange} />
      </Field>
      {photo && (
        <Touchable
          aria-label={`${label}: photo of ${formatDay(photo.takenOn)}`}
          onPress={() => openPhoto(photo)}
        >
          <PhotoImage photo={photo} whole style={[styles.photo, { aspectRatio }]} />
          <Meta centred>{formatDay(photo.takenOn)}</Meta>
        </Touchable>
      )}
    </Column>
  );
}

function ThenAndNow({ tree }: { tree: Tree }): ReactNode {
  const styles = useStyles();
  const [today, formats, names] = [useToday(), useFormats(), useNames()];
  const settings = useCollection((view) => view.settings);
  const properties = useCollection((view) => view.properties);
  const log = useHistoryRows('records', [tree.id], { kind: 'propertyChange' });
  const album = useHistoryRows('photos', [tree.id]);
  const [chosen, choose] = useState<{ then?: string; now?: string }>({});
  const [showsAll, setShowsAll] = useState(false);
  const [entries, photos] = [log.rows, album.rows];
  if (!entries || !photos) return <Reading title={TITLE} problem={log.problem ?? album.problem} />;

  const timelines = shownProperties({ settings, properties }).map((property) => ({
    property,
    points: timelineOf(tree, property.key, entries, names),
  }));
  const [first, latest] = knownSpan(timelines, photos, today);
  // A date that is being typed is no day yet.
  const dayOr = (typed: string | undefined, usual: Day): Day =>
    typed && isDay(typed) ? typed : usual;
  const [then, now] = [dayOr(chosen.then, first), dayOr(chosen.now, latest)];
  const rows = compareDays(timelines, then, now);
  const known = rows.filter(({ was }) => was !== '');
  const listed = showsAll || known.length === 0 ? rows : known;
  const folded = rows.length - listed.length;
  const pair = [nearestPhoto(photos, then, 'oldest'), nearestPhoto(photos, now, 'newest')];
  // Both frames take the shape of the more upright photo, so that their dates line up.
  const aspectRatio = Math.max(
    0.6,
    Math.min(...pair.map((photo) => (photo ? photo.width / photo.height : 1))),
  );
  return (
    <Screen title={TITLE}>
      <ScrollView contentContainerStyle={{ paddingBottom: SPACE.xl }}>
        <Column padded gap="m">
          <Text kind="name">{tree.name}</Text>
          <Row gap="m" style={styles.sides}>
            <Side
              label="Then"
              day={chosen.then ?? first}
              photo={pair[0]}
              aspectRatio={aspectRatio}
              onChange={(day) => choose({ ...chosen, then: day })}
            />
            <Side
              label="Now"
              day={chosen.now ?? latest}
              photo={pair[1]}
              aspectRatio={aspectRatio}
              onChange={(day) => choose({ ...chosen, now: day })}
            />
          </Row>
          {photos.length === 0 && <Meta>Add photos to this tree to see them side by side.</Meta>}
        </Column>
        <View style={styles.table}>
          {listed.map(({ property, was, is, hasChanged }) => {
            const [old, value] = [was, is].map((text) => showValue(property, text, formats));
            return (
              <Touchable
                key={property.key}
                style={styles.row}
                aria-label={`Then and now: ${property.label} ${old}, ${value}`}
                onPress={() => openTimeline(tree.id, property.key)}
              >
                <Meta>{property.label}</Meta>
                <Row gap="m" style={styles.values}>
                  <Text colour="secondary" style={styles.half}>
                    {old}
                  </Text>
                  <Text
                    kind={hasChanged ? 'strong' : 'body'}
                    colour={hasChanged ? 'text' : 'secondary'}
                    style={styles.half}
                  >
                    {value}
                  </Text>
                </Row>
              </Touchable>
            );
          })}
        </View>
        {folded > 0 && (
          <Column padded>
            <Button
              look="small"
              label={`Show ${count(folded, 'value')} not known then`}
              onPress={() => setShowsAll(true)}
            />
          </Column>
        )}
      </ScrollView>
    </Screen>
  );
}

export const ThenAndNowScreen = treeRoute(ThenAndNow);

const useStyles = themedStyles((palette) => ({
  sides: { alignItems: 'flex-start' },
  values: { alignItems: 'baseline' },
  half: { flex: 1 },
  photo: { width: '100%', borderRadius: RADIUS.input, marginBottom: SPACE.xs },
  table: { borderTopWidth: 1, borderColor: palette.border },
  row: {
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
