import {
  detailTexts,
  isKept,
  kindOfWork,
  loggedText,
  pottingTexts,
  propertiesOf,
  showChange,
  showValue,
  type Collection,
  type Formats,
  type Tree,
  type TreeRecord,
  DEPARTURE_LABELS,
} from '@bonsai/domain';
import type { ImportPlan, RowProblem } from '@bonsai/domain/importing';
import { useState, type ReactNode } from 'react';
import { Group, GroupRow } from '@/components/Group';
import { capitalise, count, dotted, formatDay } from '@/core/format';
import type { Colour } from '@/core/theme';
import { useFormats } from '@/stores/formats';
import { NoteRow } from './NoteRow';
import { alreadyHereText, countsOf, someNames } from './import-words';

const EXAMPLES = 3;
const FIRST_PROBLEMS = 5;
const MORE_PROBLEMS = 100;

const NAMED_TABLES = [
  ['gardens', 'garden', 'gardens'],
  ['tags', 'tag', 'tags'],
  ['substrates', 'substrate', 'substrates'],
  ['properties', 'own property', 'own properties'],
  ['kinds', 'own kind of work', 'own kinds of work'],
] as const;

function treeLine(tree: Tree, view: Collection, formats: Formats): string {
  const values = propertiesOf(view).map((property) => {
    const text = property.key === 'name' ? '' : loggedText(property, tree, view);
    const label = property.key in tree.ownValues ? `${property.label} ` : '';
    return text && label + showValue(property, text, formats);
  });
  return dotted(tree.departure && DEPARTURE_LABELS[tree.departure.reason], ...values);
}

function recordLine(record: TreeRecord, view: Collection, formats: Formats): string {
  const { date, change, notes } = record;
  const what = change
    ? capitalise(showChange(change, formats))
    : kindOfWork(record, view.kinds).done;
  const texts = [...detailTexts(record), ...pottingTexts([record], formats), notes.slice(0, 80)];
  return dotted(formatDay(date), what, ...texts);
}

/** What the import would make, with its first rows as the app has read them. */
export function ImportPreview({ plan }: { plan: ImportPlan }): ReactNode {
  const { made, view, alreadyHere, roughDays, treesGivenValues, steps } = plan;
  const formats = { ...useFormats(), properties: view.properties };
  const isLog = made.records.length > 0;
  const former = made.bonsai.filter((tree) => !isKept(tree)).map(({ name }) => name);
  return (
    <Group heading={steps.length > 0 ? `Will be added: ${countsOf(plan)}` : 'Nothing to add'}>
      {(isLog ? [] : made.bonsai).slice(0, EXAMPLES).map((tree) => (
        <NoteRow key={tree.id} label={tree.name} note={treeLine(tree, view, formats)} />
      ))}
      {made.records.slice(0, EXAMPLES).map((record) => (
        <NoteRow
          key={record.id}
          label={view.trees.get(record.bonsaiId)?.name ?? ''}
          note={recordLine(record, view, formats)}
        />
      ))}
      {NAMED_TABLES.filter(([table]) => made[table].length > 0).map(([table, one, many]) => (
        <NoteRow
          key={table}
          label={count(made[table].length, `new ${one}`, `new ${many}`)}
          note={someNames(made[table].map(({ name }) => name))}
        />
      ))}
      {former.length > 0 && (
        <NoteRow label={count(former.length, 'former tree')} note={someNames(former)} />
      )}
      {roughDays > 0 && steps.length > 0 && (
        <NoteRow
          label={`${count(roughDays, 'date')} with only a year or a month`}
          note="Its first day is taken."
        />
      )}
      {treesGivenValues.length > 0 && (
        <NoteRow
          label={`${count(treesGivenValues.length, 'tree has', 'trees have')} no newer value than the log’s`}
          note={`The log’s latest is shown as the present one for ${someNames(treesGivenValues)}.`}
        />
      )}
      {alreadyHere > 0 && (
        <NoteRow
          label={`${count(alreadyHere, 'is', 'are')} here already`}
          note={alreadyHereText(plan)}
        />
      )}
    </Group>
  );
}

interface ProblemsProps {
  heading: string;
  problems: readonly RowProblem[];
  colour: Colour;
}

function Problems({ heading, problems, colour }: ProblemsProps): ReactNode {
  const [shown, setShown] = useState(FIRST_PROBLEMS);
  if (problems.length === 0) return null;
  return (
    <Group heading={heading}>
      {problems.slice(0, shown).map(({ row, cause }, at) => (
        <NoteRow key={at} label={`Row ${row}`} note={`${cause}.`} colour={colour} />
      ))}
      {problems.length > shown && (
        <GroupRow
          label="Show more"
          colour="green"
          onPress={() => setShown(shown + MORE_PROBLEMS)}
        />
      )}
    </Group>
  );
}

export function RowProblems({
  plan: { problems, keptAsText, made },
}: {
  plan: ImportPlan;
}): ReactNode {
  const place = made.records.length > 0 ? 'notes' : 'story';
  return (
    <>
      <Problems
        heading={`Left out: ${count(problems.length, 'row')}`}
        problems={problems}
        colour="danger"
      />
      <Problems
        heading={`Kept as text in the ${place}: ${count(keptAsText.length, 'cell')}`}
        problems={keptAsText}
        colour="text"
      />
    </>
  );
}
