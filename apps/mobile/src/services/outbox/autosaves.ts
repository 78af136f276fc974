import type { Update } from '@bonsai/domain';
import type { Entry, Outbox } from './outbox';

/** The one write of a batch that does nothing but save a story. */
export function storyEditOf({ writes }: Entry): Update<'bonsai'> | undefined {
  const [write] = writes as Update<'bonsai'>[];
  if (writes.length !== 1 || write?.op !== 'update' || write.base?.story === undefined) return;
  const isOnlyStory = Object.keys(write.set).every((name) => /^(story|updatedAt)$/.test(name));
  return isOnlyStory && !write.when ? write : undefined;
}

/**
 * Finds two autosaves in a row that can go as one. A tree's first autosave in the outbox is left
 * alone, because the server may have it. The later ones are never sent while that one is there.
 */
export function joinableAutosaves(entries: readonly Entry[]): [Entry, Entry] | undefined {
  const treeIds = new Set<string>();
  for (const [at, entry] of entries.entries()) {
    const [edit, next] = [storyEditOf(entry), entries[at + 1]];
    if (!edit) continue;
    const nextEdit = next && storyEditOf(next);
    // A join that a crash cut short has left two that end in the same text.
    const follows =
      nextEdit?.id === edit.id &&
      [nextEdit.base?.story, nextEdit.set.story].includes(edit.set.story);
    if (next && follows && treeIds.has(edit.id)) return [entry, next];
    treeIds.add(edit.id);
  }
}

/** Call it only while no tab is sending. */
export async function joinAutosaves(outbox: Outbox): Promise<void> {
  for (let pair; (pair = joinableAutosaves(outbox.entries));) {
    const [first, second] = pair;
    const joined = { ...storyEditOf(first), set: storyEditOf(second)?.set } as Update<'bonsai'>;
    await outbox.amend(first.id, { writes: [joined] });
    await outbox.remove([second.id]);
  }
}
