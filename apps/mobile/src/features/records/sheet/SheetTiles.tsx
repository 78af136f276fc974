import {
  addDays,
  countDoneOn,
  instantOf,
  missingDetail,
  recordWork,
  shownKinds,
  type Day,
  type TreeRecord,
  type WorkKind,
} from '@bonsai/domain';
import { useState, type ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { Column, Row } from '@/components/Layout';
import { closeSheet } from '@/components/overlay/overlays';
import { attempt } from '@/components/overlay/toast';
import { Text } from '@/components/Text';
import { count } from '@/core/format';
import { SPACE } from '@/core/theme';
import { useToday } from '@/core/use-today';
import { moment } from '@/services/device/moment';
import { useCollection, useKinds } from '@/stores/collection';
import { rememberPicked } from '@/stores/preferences';
import { iconOf } from '../../kinds/kind-icons';
import { Tile, TileGrid } from '../../kinds/Tile';
import { openRecordForm } from '../../navigation/destinations';
import { commitWork } from '../record-work';
import { RecentEntries } from './RecentEntries';
import { useSheetTrees, type OpenSheet } from './sheet-choice';

const DAYS_AGO = ['Today', 'Yesterday'];

function coverage(ticked: number, all: number): string {
  if (all === 0) return 'Deleted on another device';
  if (ticked === 0) return 'Tick at least one tree';
  if (all === 1) return 'One tap records it';
  return ticked === all ? `All ${all} trees` : `${ticked} of ${count(all, 'tree')}`;
}

interface TileProps {
  kind: WorkKind;
  treeIds: readonly string[];
  today: Day;
  disabled: boolean;
  onPress: () => void;
}

/** Says how many of the trees have had its work today. A save draws only its own tile again. */
function WorkTile({ kind, treeIds, today, ...tile }: TileProps): ReactNode {
  const done = useCollection((view) => countDoneOn(today, kind.key, treeIds, view.summaries));
  const note = done === treeIds.length ? 'Done today' : `${done} today`;
  return (
    <Tile {...tile} icon={iconOf(kind)} label={kind.name} note={done > 0 ? note : undefined} />
  );
}

/** The part of the record sheet that stays under the thumb: the day, recent entries and the tiles. */
export function SheetTiles(sheet: OpenSheet & { isPicked: boolean }): ReactNode {
  const today = useToday();
  const kinds = useKinds();
  const { all, tickedIds: treeIds } = useSheetTrees(sheet);
  const [daysAgo, setDaysAgo] = useState(0);
  const none = treeIds.length === 0;

  const onSaved = (): void => {
    const savedAtMs = instantOf(moment().now);
    if (sheet.isPicked || treeIds.length < all.length) rememberPicked({ treeIds, savedAtMs });
    sheet.onSaved?.();
  };
  const openForm = (type?: string): void =>
    openRecordForm({
      treeIds,
      onSaved,
      type,
      day: daysAgo > 0 ? addDays(today, -daysAgo) : undefined,
    });
  const record = async (kind: WorkKind, details: TreeRecord['details'] = {}): Promise<void> => {
    if (none || !closeSheet()) return;
    const { type, kindId } = kind;
    if (missingDetail({ type, kindId })) return openForm(kind.key);
    await commitWork((view, now) => {
      const date = addDays(now.today, -daysAgo);
      return recordWork(treeIds, { type, kindId, details, date }, view, now);
    });
    onSaved();
  };
  return (
    <Column style={{ paddingHorizontal: SPACE.l }}>
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <Text kind="label" role="status">
          {coverage(treeIds.length, all.length)}
        </Text>
        <Row gap="s" role="radiogroup" aria-label="Day">
          {DAYS_AGO.map((label, days) => (
            <Chip
              key={label}
              label={label}
              chosen={days === daysAgo}
              onPress={() => setDaysAgo(days)}
            />
          ))}
        </Row>
      </Row>
      {all.length > 0 && (
        <RecentEntries
          treeIds={sheet.treeIds}
          onChoose={(kind, details) => attempt(() => record(kind, details))}
        />
      )}
      <Column style={{ paddingTop: SPACE.xs }}>
        <TileGrid>
          {shownKinds(kinds).map((kind) => (
            <WorkTile
              key={kind.key}
              kind={kind}
              treeIds={treeIds}
              today={today}
              disabled={none}
              onPress={() => attempt(() => record(kind))}
            />
          ))}
          <Tile
            tinted
            icon="pen"
            label="Add details"
            disabled={none}
            onPress={() => closeSheet() && openForm()}
          />
        </TileGrid>
      </Column>
    </Column>
  );
}
