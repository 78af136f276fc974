import { existingTrees, writeStory, type Tree } from '@bonsai/domain';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { useKeptTyping } from '@/components/form/use-kept-typing';
import { attempt } from '@/components/overlay/toast';
import { dotted, messageOf } from '@/core/format';
import { currentCollection, useCollection } from '@/stores/collection';
import { useSession } from '@/stores/session';
import { save } from '../saving/commit';
import { StoryDraft, type StoryStore, type UnsavedStory } from './story-draft';

const IDLE_MS = 1000;

function storyOf({ id, name }: Tree): StoryStore {
  return {
    read: () => currentCollection().trees.get(id)?.story,
    write: (story, base) =>
      save(dotted('Story', name), (view, moment) =>
        existingTrees([id], view).flatMap((tree) => writeStory(tree, story, base, moment)),
      ),
  };
}

interface StoryEditing {
  text: string;
  unsaved: boolean;
  /** Why the last save failed. */
  failure: string | undefined;
  type: (text: string) => void;
  discard: () => void;
}

/** A story that saves itself. `onMerged` is told when another device's writing changes the text. */
export function useStoryDraft(
  tree: Tree,
  onMerged: (before: string, after: string) => void,
): StoryEditing {
  const [text, setText] = useState(tree.story);
  const [unsaved, setUnsaved] = useState(false);
  const [failure, setFailure] = useState<string>();
  const [draft] = useState(
    () =>
      new StoryDraft(storyOf(tree), (before, after) => {
        setText(after);
        onMerged(before, after);
      }),
  );

  const { keep, forget } = useKeptTyping<UnsavedStory>((kept) => {
    draft.restore(kept);
    setText(draft.text);
    setUnsaved(draft.unsaved !== undefined);
  });
  const saveDraft = async (): Promise<void> => {
    await draft.save();
    if (draft.unsaved) keep(() => draft.unsaved);
    else forget();
  };
  const autosave = useDebouncedCallback(() => {
    saveDraft().then(
      () => {
        setFailure(undefined);
        setUnsaved(draft.unsaved !== undefined);
      },
      (error: unknown) => setFailure(messageOf(error)),
    );
  }, IDLE_MS);

  const onChanged = useEffectEvent(() => {
    keep(() => draft.unsaved);
    autosave();
  });
  useEffect(() => {
    if (unsaved) onChanged();
  }, [text, unsaved]);
  // When a sign-in has expired, the text stays kept for the next one.
  const onLeaving = useEffectEvent(() => {
    if (draft.unsaved && useSession.getState().account) attempt(saveDraft);
  });

  const stored = useCollection((view) => view.trees.get(tree.id)?.story);
  useEffect(() => draft.takeIn(), [draft, stored]);
  useEffect(() => {
    const backgrounding = AppState.addEventListener('change', () => autosave.flush());
    return () => {
      backgrounding.remove();
      autosave.cancel();
      onLeaving();
    };
  }, [autosave]);

  const type = (typed: string): void => {
    draft.type(typed);
    setText(typed);
    setUnsaved(true);
  };
  const discard = (): void => {
    draft.discard();
    forget();
  };
  return { text, unsaved, failure, type, discard };
}
