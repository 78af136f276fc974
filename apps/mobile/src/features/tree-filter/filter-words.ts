import { kindByKey, type Collection, type Day, type Kinds, type TreeFilter } from '@bonsai/domain';
import { dotted, shortDay } from '@/core/format';

/** "Longest since repotted", or "Not watered today". */
export function lastDoneWords(
  { kind, before }: NonNullable<TreeFilter['lastDone']>,
  kinds: Kinds,
  today: Day,
): string {
  const work = kindByKey(kind, kinds);
  const done = work.done === work.name ? `“${work.name}”` : work.done.toLowerCase();
  if (!before) return `Longest since ${done}`;
  return `Not ${done} ${before === today ? 'today' : `since before ${shortDay(before, today)}`}`;
}

/** What a filter narrows the trees by, such as "Pines · Wire on". */
export function narrowingWords(
  filter: TreeFilter,
  { tags, kinds }: Pick<Collection, 'tags' | 'kinds'>,
  today: Day,
): string {
  const text = filter.text.trim();
  return dotted(
    text !== '' && `“${text}”`,
    ...filter.tagIds.map((id) => tags.get(id)?.name),
    filter.wireOn && 'Wire on',
    filter.lastDone?.before && lastDoneWords(filter.lastDone, kinds, today),
  );
}
