import { kindOfWork, setCover, type Photo, type Tree } from '@bonsai/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Gone } from '@/components/Gone';
import { Column, Row } from '@/components/Layout';
import { openMenu } from '@/components/overlay/overlays';
import { attempt } from '@/components/overlay/toast';
import { Reading } from '@/components/Reading';
import { goBack, Screen } from '@/components/Screen';
import { Meta, Text } from '@/components/Text';
import { dotted, formatDay, formatNumber } from '@/core/format';
import { SchemeContext, SIZE, SPACE } from '@/core/theme';
import { useCollection, useKinds } from '@/stores/collection';
import { useHistory } from '@/stores/history';
import { useHistoryRows } from '@/stores/history-rows';
import { readRecordOf } from '@/stores/photo-records';
import { commit, onTrees } from '../saving/commit';
import { askToDeletePhoto } from './delete-photo';
import { askPhotoDate } from './photo-date-sheet';
import { PhotoPager } from './PhotoPager';
import { UploadFailures, useUploadLabel } from './upload-state';

/** The photo's day, and the work and note of the record that shows it. */
function Caption({ photo, place }: { photo: Photo; place: string }): ReactNode {
  const kinds = useKinds();
  const state = useUploadLabel(photo);
  const { value } = useHistory(() => readRecordOf(photo), [photo.bonsaiId], photo.id);
  // Just after a swipe, the record that was read is still the last photo's.
  const record = value?.photoIds.includes(photo.id) ? value : undefined;
  const work = record && record.type !== 'photo' && kindOfWork(record, kinds).done;
  return (
    <Column gap="xs" style={styles.caption}>
      <Row gap="s" wrap style={styles.spread}>
        <Text kind="name">{formatDay(photo.takenOn)}</Text>
        <Meta>{dotted(work, state !== 'Uploaded' && state, place)}</Meta>
      </Row>
      {!!record?.notes && <Text numberOfLines={5}>{record.notes}</Text>}
      <UploadFailures photos={[photo]} />
    </Column>
  );
}

interface Props {
  tree: Tree;
  photo: Photo;
  /** All of the tree's photos, newest first. */
  photos: readonly Photo[];
}

function PhotoViewer({ tree, photo, photos }: Props): ReactNode {
  const isCover = useCollection((view) => view.summaries.get(tree.id)?.cover?.id === photo.id);
  const index = photos.indexOf(photo);
  const [newer, older] = [photos[index - 1], photos[index + 1]];
  const show = ({ id }: Photo): void => router.setParams({ id });
  const makeCover = (): Promise<unknown> =>
    commit(onTrees('Cover changed'), (_, moment) => setCover(tree, photo, moment));
  const openPhotoMenu = (): void =>
    openMenu(`Photo of ${formatDay(photo.takenOn)}`, [
      { label: 'Change date', onPress: () => askPhotoDate(photo) },
      { label: 'Delete', destructive: true, onPress: () => askToDeletePhoto(photo, goBack) },
    ]);
  const footer = (
    <Row>
      <View style={styles.arrow}>
        {newer && (
          <IconButton icon="back" label="Newer photo" repeatable onPress={() => show(newer)} />
        )}
      </View>
      <Column grow>
        {isCover ? (
          <Meta centred>This is the cover</Meta>
        ) : (
          <Button look="plain" label="Set as cover" onPress={() => attempt(makeCover)} />
        )}
      </Column>
      <View style={styles.arrow}>
        {older && (
          <IconButton icon="forward" label="Older photo" repeatable onPress={() => show(older)} />
        )}
      </View>
    </Row>
  );
  return (
    <Screen
      title={tree.name}
      actions={<IconButton icon="more" label="Photo menu" onPress={openPhotoMenu} />}
      footer={footer}
    >
      <PhotoPager photos={photos} index={index} onShow={show} />
      <Caption
        photo={photo}
        place={`${formatNumber(index + 1)} of ${formatNumber(photos.length)}`}
      />
    </Screen>
  );
}

function AddressedPhoto(): ReactNode {
  const { tree: treeId, id } = useLocalSearchParams<{ tree: string; id: string }>();
  const tree = useCollection((view) => view.trees.get(treeId));
  const { rows, problem } = useHistoryRows('photos', [treeId]);
  if (tree && !rows) return <Reading title={tree.name} problem={problem} />;
  const photo = rows?.find((each) => each.id === id);
  if (!tree || !rows || !photo) return <Gone what="photo" />;
  return <PhotoViewer tree={tree} photo={photo} photos={rows} />;
}

/** Photos are seen on a dark ground, whatever the system's scheme. */
export function PhotoScreen(): ReactNode {
  return (
    <SchemeContext value="dark">
      <StatusBar style="light" />
      <AddressedPhoto />
    </SchemeContext>
  );
}

const styles = StyleSheet.create({
  // There is room for two lines of a note, so that the photo does not jump when one is read.
  caption: { minHeight: 108, paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  spread: { justifyContent: 'space-between' },
  arrow: { width: SIZE.touch, height: SIZE.touch },
});
