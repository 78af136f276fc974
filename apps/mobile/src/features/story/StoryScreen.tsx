import { existingTrees, readBy, ROW_FIELDS, writeStory, type Tree } from '@bonsai/domain';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState, TextInput } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';
import { useInputStyles } from '@/components/form/input-styles';
import { useLeaveGuard } from '@/components/form/use-leave-guard';
import { useUnloadGuard } from '@/components/form/browser-guards';
import { Column } from '@/components/Layout';
import { attempt } from '@/components/overlay/toast';
import { Screen } from '@/components/Screen';
import { Meta, Problem } from '@/components/Text';
import { dotted, messageOf } from '@/core/format';
import { usePalette } from '@/core/theme';
import { currentCollection, useCollection } from '@/stores/collection';
import { save } from '../saving/commit';
import { Gone } from '@/components/Gone';
import { StoryDraft, type StoryStore } from './story-draft';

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

function StoryEditor({ tree }: { tree: Tree }): ReactNode {
  const styles = useInputStyles();
  const [text, setText] = useState(tree.story);
  const [draft] = useState(() => new StoryDraft(storyOf(tree), setText));
  const [unsaved, setUnsaved] = useState(false);
  const [failure, setFailure] = useState<string>();
  const reading = readBy(ROW_FIELDS.bonsai.story, text);
  const problem = 'problem' in reading ? reading.problem : failure;

  const autosave = useDebouncedCallback(() => {
    draft.save().then(
      () => {
        setFailure(undefined);
        setUnsaved(draft.unsaved);
      },
      (error: unknown) => setFailure(messageOf(error)),
    );
  }, IDLE_MS);
  useUnloadGuard(unsaved);
  useLeaveGuard(unsaved && problem !== undefined);

  const stored = useCollection((view) => view.trees.get(tree.id)?.story);
  useEffect(() => draft.takeIn(), [draft, stored]);
  useEffect(() => {
    const backgrounding = AppState.addEventListener('change', () => autosave.flush());
    return () => {
      backgrounding.remove();
      autosave.cancel();
      if (draft.unsaved) attempt(() => draft.save());
    };
  }, [draft, autosave]);

  const type = (typed: string): void => {
    draft.type(typed);
    setText(typed);
    setUnsaved(true);
    autosave();
  };
  return (
    <Screen title="Tree story">
      <Column grow padded gap="s">
        <Meta>{dotted(tree.name, unsaved ? 'Not saved yet' : 'Saved')}</Meta>
        <Problem>{problem}</Problem>
        <TextInput
          aria-label="Story"
          multiline
          value={text}
          onChangeText={type}
          placeholder="Found at a nursery in spring, leaning in a plastic pot…"
          placeholderTextColor={usePalette().placeholder}
          style={[styles.box, styles.text, styles.multiline, styles.grow]}
        />
      </Column>
    </Screen>
  );
}

/** The editor outlives a tree that is deleted elsewhere, so that the text can still be copied. */
export function StoryScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [tree] = useState(() => currentCollection().trees.get(id));
  return tree ? <StoryEditor tree={tree} /> : <Gone what="tree" />;
}
