import {
  fitsLength,
  LIMITS,
  Refusal,
  targetId,
  writtenValues,
  type Draft,
  type Source,
  type Tree,
  type Write,
} from '@bonsai/domain';

const MAX_MERGES = 20;

const storyIn = (values: object = {}): string | undefined => (values as Partial<Tree>).story;

export function refuseLongStory(story: string): void {
  if (fitsLength(story, LIMITS.mergedStory)) return;
  const limit = LIMITS.mergedStory.toLocaleString('en');
  throw new Refusal(
    413,
    'story',
    `With the edits from other devices, this story would pass ${limit} characters. Shorten it first.`,
  );
}

export function refuseManyMerges(merges: number): void {
  if (merges <= MAX_MERGES) return;
  throw new Refusal(413, 'writes', `One batch can merge at most ${MAX_MERGES} edits of stories`);
}

/**
 * Bounds the work of merging stories before any is done. Gives the check of the result, which
 * refuses a story that has grown too long, since cutting it would drop text.
 */
export function limitStoryMerges(source: Source, writes: readonly Write[]): (draft: Draft) => void {
  const expected = new Map<string, string>();
  const uncertain = new Set<string>();
  let merges = 0;
  for (const write of writes) {
    if (write.table !== 'bonsai' || write.op === 'delete') continue;
    const id = targetId(write);
    const story = storyIn(writtenValues(write));
    const current = expected.get(id) ?? source.get('bonsai', id)?.story;
    const base = write.op === 'update' ? storyIn(write.base) : undefined;
    if (story === undefined) continue;
    // After a merge, or a write that may be skipped, the story is not known until the batch is run.
    const isKnown = !uncertain.has(id);
    expected.set(id, story);
    if (write.when || (write.op === 'create' && current !== undefined)) uncertain.add(id);
    if (base === undefined || current === undefined || (isKnown && base === current)) continue;
    uncertain.add(id);
    [base, current].forEach(refuseLongStory);
    refuseManyMerges(++merges);
  }
  return (draft) => {
    for (const id of merges > 0 ? uncertain : [])
      refuseLongStory(draft.get('bonsai', id)?.story ?? '');
  };
}
