import { addPhotos, type Tree } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { List } from '@/components/List';
import { count, dotted } from '@/core/format';
import { SPACE } from '@/core/theme';
import { commit } from '../saving/commit';
import { HistoryEmpty } from '@/components/HistoryEmpty';
import { useHistoryRows } from '@/stores/history-rows';
import { useChoosePictures } from './choose-pictures';
import { PhotoTile } from './PhotoTile';
import { UploadFailures } from './upload-state';

const MOST_AT_ONCE = 50;

/** Gives the function that adds photos to a tree. */
export function useAddPhotos(tree: Tree): () => void {
  return useChoosePictures(MOST_AT_ONCE, (pictures) =>
    commit(dotted(`Added ${count(pictures.length, 'photo')}`, tree.name), (_, moment) =>
      addPhotos(tree, pictures, moment),
    ),
  );
}

export function PhotosTab({ tree, onAdd }: { tree: Tree; onAdd: () => void }): ReactNode {
  const log = useHistoryRows('photos', [tree.id], { pageSize: 120 });
  return (
    <List
      data={log.rows}
      numColumns={3}
      keyExtractor={(photo) => photo.id}
      renderItem={({ item }) => <PhotoTile photo={item} dated style={styles.cell} />}
      onEndReached={log.loadMore}
      contentContainerStyle={styles.grid}
      ListHeaderComponent={<UploadFailures photos={log.rows ?? []} />}
      ListEmptyComponent={
        <HistoryEmpty
          log={log}
          heading="No photos yet"
          line="A photo now and then shows how the tree develops."
          action={{ label: 'Add the first photo', onPress: onAdd }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  grid: { padding: SPACE.m },
  cell: { padding: SPACE.xs, paddingBottom: SPACE.s },
});
