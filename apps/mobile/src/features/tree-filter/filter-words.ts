import { labelsOf, type Collection, type Day, type TreeFilter } from '@bonsai/domain';
import { dotted, shortDay } from '@/core/format';

/** "Longest since repotted", or "Not watered today". */
export function lastDoneWords(
  { kind, before }: NonNullable<TreeFilter['lastDone']>,
  today: Day,
): string {
  const done = labelsOf(kind).done.toLowerCase();
  if (!before) return `Longest since ${done}`;
  return `Not ${done} ${before === today ? 'today' : `since before ${shortDay(before, today)}`}`;
}

/** What a filter narrows the trees by, such as "Pines · Wire on". */
export function narrowingWords(filter: TreeFilter, tags: Collection['tags'], today: Day): string {
  const text = filter.text.trim();
  return dotted(
    text !== '' && `“${text}”`,
    ...filter.tagIds.map((id) => tags.get(id)?.name),
    filter.wireOn && 'Wire on',
    filter.lastDone?.before && lastDoneWords(filter.lastDone, today),
  );
}
