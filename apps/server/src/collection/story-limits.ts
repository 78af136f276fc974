import { Refusal, targetId, type Draft, type Source, type Tree, type Write } from '@bonsai/domain';

// Two stories of full length fit, so two devices can never pass it by themselves.
const MAX_MERGED_LENGTH = 250_000;
const MAX_MERGES = 20;

const storyIn = (values: object = {}): string | undefined => (values as Partial<Tree>).story;

function refuseTooLong(story: string): void {
  // A code point is at most two units, so most texts are judged without being taken apart.
  if (story.length <= MAX_MERGED_LENGTH) return;
  if (story.length <= 2 * MAX_MERGED_LENGTH && [...story].length <= MAX_MERGED_LENGTH) return;
  const limit = MAX_MERGED_LENGTH.toLocaleString('en');
  throw new Refusal(
    413,
    'story',
    `With the edits from other devices, this story would pass ${limit} characters. Shorten it first.`,
  );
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
    const story = storyIn(write.op === 'create' ? write.row : write.set);
    const current = expected.get(id) ?? source.get('bonsai', id)?.story;
    const base = write.op === 'update' ? storyIn(write.base) : undefined;
    if (story === undefined) continue;
    // After a merge, or a write that may be skipped, the story is not known until the batch is run.
    const isKnown = !uncertain.has(id);
    expected.set(id, story);
    if (write.when || (write.op === 'create' && current !== undefined)) uncertain.add(id);
    if (base === undefined || current === undefined || (isKnown && base === current)) continue;
    uncertain.add(id);
    [base, current].forEach(refuseTooLong);
    if (++merges <= MAX_MERGES) continue;
    throw new Refusal(413, 'writes', `One batch can merge at most ${MAX_MERGES} edits of stories`);
  }
  return (draft) => {
    for (const id of merges > 0 ? uncertain : [])
      refuseTooLong(draft.get('bonsai', id)?.story ?? '');
  };
}
