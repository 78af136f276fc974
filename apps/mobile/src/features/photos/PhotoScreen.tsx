import { setCover, type Photo, type Tree } from '@bonsai/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button, IconButton } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { attempt } from '@/components/overlay/toast';
import { Reading } from '@/components/Reading';
import { goBack, Screen } from '@/components/Screen';
import { Meta } from '@/components/Text';
import { dotted, formatDay } from '@/core/format';
import { useCollection } from '@/stores/collection';
import { commit, onTrees } from '../saving/commit';
import { Gone } from '@/components/Gone';
import { useHistoryRows } from '@/stores/history-rows';
import { askToDeletePhoto } from './delete-photo';
import { askPhotoDate } from './photo-date-sheet';
import { PhotoImage } from './PhotoImage';
import { UploadFailures, useUploadLabel } from './upload-state';

interface Props {
  tree: Tree;
  photo: Photo;
  newer: Photo | undefined;
  older: Photo | undefined;
}

function PhotoView({ tree, photo, newer, older }: Props): ReactNode {
  const isCover = useCollection((view) => view.summaries.get(tree.id)?.cover?.id === photo.id);
  const state = useUploadLabel(photo);
  const show = ({ id }: Photo): void => router.setParams({ id });

  const makeCover = (): Promise<unknown> =>
    commit(onTrees('Cover changed'), (_, moment) => setCover(tree, photo, moment));
  const footer = (
    <>
      <UploadFailures photos={[photo]} />
      <Row gap="s" wrap>
        <Column grow>
          <Button
            look="tinted"
            label="Set as cover"
            disabled={isCover}
            onPress={() => attempt(makeCover)}
          />
        </Column>
        <Button look="outline" label="Change date" onPress={() => askPhotoDate(photo)} />
        <Button
          look="danger"
          label="Delete"
          onPress={() => attempt(() => askToDeletePhoto(photo, goBack))}
        />
      </Row>
    </>
  );
  return (
    <Screen title={tree.name} footer={footer}>
      <PhotoImage photo={photo} size="full" whole drawing={160} style={{ flex: 1 }} />
      <Row>
        <Column grow>
          {newer && (
            <IconButton icon="back" label="Newer photo" repeatable onPress={() => show(newer)} />
          )}
        </Column>
        <Meta centred style={{ flex: 4, paddingVertical: 14 }}>
          {dotted(formatDay(photo.takenOn), state, isCover && 'Cover')}
        </Meta>
        <Column grow>
          {older && (
            <IconButton icon="forward" label="Older photo" repeatable onPress={() => show(older)} />
          )}
        </Column>
      </Row>
    </Screen>
  );
}

export function PhotoScreen(): ReactNode {
  const { tree: treeId, id } = useLocalSearchParams<{ tree: string; id: string }>();
  const tree = useCollection((view) => view.trees.get(treeId));
  const { rows, problem } = useHistoryRows('photos', [treeId]);
  if (tree && !rows) return <Reading title={tree.name} problem={problem} />;
  const index = rows?.findIndex((each) => each.id === id) ?? -1;
  const photo = rows?.[index];
  if (!tree || !photo) return <Gone what="photo" />;
  return <PhotoView tree={tree} photo={photo} newer={rows[index - 1]} older={rows[index + 1]} />;
}
