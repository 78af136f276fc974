import {
  rolesFor,
  sampleOf,
  withRole,
  type ImportChoices,
  type ImportPlan,
  type SheetKind,
} from '@bonsai/domain/importing';
import type { ReactNode } from 'react';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Group, GroupRow, Toggle } from '@/components/Group';
import { Column } from '@/components/Layout';
import { openMenu } from '@/components/overlay/overlays';
import { count, formatDay } from '@/core/format';
import { usePalette } from '@/core/theme';
import { useCollection } from '@/stores/collection';
import type { ImportSession, ChosenSheet } from './import-session';
import { someNames } from './import-words';

interface Props {
  session: ImportSession;
  open: ChosenSheet;
}

const KIND_LABELS = { trees: 'A list of trees', log: 'A log of work' };
const ORDER_LABELS = {
  'day-first': 'The day comes first',
  'month-first': 'The month comes first',
  'year-first': 'The year comes first',
};

function choose({ session, open }: Props, changed: Partial<ImportChoices>): void {
  void session.preview({ ...open, choices: { ...open.choices, ...changed } });
}

export function FileChoices({ session, open }: Props): ReactNode {
  const { fileName, sheets, sheet, table, choices } = open;
  const chooseSheet = (): void =>
    openMenu(
      'Sheet',
      sheets.map((each) => ({
        label: each.name,
        onPress: () => session.show({ ...open, sheet: each }),
      })),
    );
  const chooseKind = (): void =>
    openMenu(
      'The sheet holds',
      Object.entries(KIND_LABELS).map(([kind, label]) => ({
        label,
        onPress: () =>
          session.guessAgain(open, { hasHeader: table.hasHeader, kind: kind as SheetKind }),
      })),
    );
  return (
    <Group heading={fileName}>
      {sheets.length > 1 && <GroupRow label="Sheet" value={sheet.name} onPress={chooseSheet} />}
      <GroupRow
        label="Holds"
        value={KIND_LABELS[choices.kind]}
        onPress={table.isOwn ? undefined : chooseKind}
      />
    </Group>
  );
}

/** What the sheet itself leaves open. */
export function Questions({ plan, ...props }: Props & { plan: ImportPlan }): ReactNode {
  const { dayQuestion, unknownTrees } = plan;
  const { card } = usePalette();
  return (
    <>
      {dayQuestion && (
        <Group heading={`Which day is “${dayQuestion.cell}”?`}>
          <Column
            role="radiogroup"
            aria-label="Order of day and month"
            style={{ backgroundColor: card }}
          >
            {dayQuestion.meanings.map(({ order: dayOrder, day }) => (
              <ChoiceRow
                key={dayOrder}
                label={formatDay(day)}
                detail={ORDER_LABELS[dayOrder]}
                chosen={props.open.choices.dayOrder === dayOrder}
                onPress={() => choose(props, { dayOrder })}
              />
            ))}
          </Column>
        </Group>
      )}
      {unknownTrees.names.length > 0 && (
        <Group heading="Not among your trees">
          <Toggle
            label={`Add ${count(unknownTrees.names.length, 'tree')}`}
            hint={someNames(unknownTrees.names)}
            on={unknownTrees.areAdded}
            onChange={(addsTrees) => choose(props, { addsTrees })}
          />
        </Group>
      )}
    </>
  );
}

/** Each column that holds anything, with what it is taken for. */
export function ColumnChoices(props: Props): ReactNode {
  const { session, open } = props;
  const { table, choices } = open;
  const properties = useCollection((view) => view.properties);
  const roles = rolesFor(choices.kind, { properties });
  const columns = table.headers.flatMap((header, at) => {
    const [example] = sampleOf(table, at, 1);
    return example === undefined ? [] : { header, at, example: String(example).slice(0, 40) };
  });
  return (
    <Group heading="Columns">
      <Toggle
        label="The sheet has a header"
        on={table.hasHeader}
        onChange={(hasHeader) => session.guessAgain(open, { hasHeader })}
      />
      {columns.map(({ header, at, example }) => (
        <GroupRow
          key={at}
          label={table.hasHeader ? header : `${header}: ${example}`}
          value={roles.find(({ key }) => key === choices.roles[at])?.label}
          onPress={() =>
            openMenu(
              `${header}, such as “${example}”`,
              roles.map(({ key, label }) => ({
                label,
                onPress: () => choose(props, withRole(choices, at, key)),
              })),
            )
          }
        />
      ))}
    </Group>
  );
}
