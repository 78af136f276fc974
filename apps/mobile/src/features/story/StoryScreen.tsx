import { readBy, ROW_FIELDS, type Tree } from '@bonsai/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { TextInput } from 'react-native';
import { useInputStyles } from '@/components/form/input-styles';
import { useLeaveGuard } from '@/components/form/use-leave-guard';
import { useUnloadGuard } from '@/components/form/browser-guards';
import { Column } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { Meta, Problem } from '@/components/Text';
import { dotted } from '@/core/format';
import { usePalette } from '@/core/theme';
import { currentCollection, useCollection } from '@/stores/collection';
import { Gone } from '@/components/Gone';
import { useCaret } from './use-caret';
import { useStoryDraft } from './use-story-draft';

function StoryEditor({ tree }: { tree: Tree }): ReactNode {
  const styles = useInputStyles();
  const caret = useCaret();
  const { text, unsaved, failure, type, discard } = useStoryDraft(tree, caret.follow);
  const isGone = useCollection((view) => !view.trees.has(tree.id));
  const reading = readBy(ROW_FIELDS.bonsai.story, text);
  const problem = 'problem' in reading ? reading.problem : failure;
  useUnloadGuard(unsaved);
  useLeaveGuard(unsaved && problem !== undefined, discard);
  return (
    <Screen title="Tree story">
      <Column grow padded gap="s">
        <Meta>
          {dotted(
            tree.name,
            isGone ? 'Deleted on another device' : unsaved ? 'Not saved yet' : 'Saved',
          )}
        </Meta>
        <Problem>{problem}</Problem>
        <TextInput
          aria-label="Story"
          multiline
          value={text}
          onChangeText={(typed) => {
            caret.release();
            type(typed);
          }}
          {...caret.inputProps}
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
