import { addPhotos, type Tree } from '@bonsai/domain';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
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

export function PhotosTab({ tree, header }: { tree: Tree; header: ReactElement }): ReactNode {
  const log = useHistoryRows('photos', [tree.id], { pageSize: 120 });
  const add = useChoosePictures(MOST_AT_ONCE, (pictures) =>
    commit(dotted(`Added ${count(pictures.length, 'photo')}`, tree.name), (_, moment) =>
      addPhotos(tree, pictures, moment),
    ),
  );
  return (
    <List
      data={log.rows}
      numColumns={3}
      keyExtractor={(photo) => photo.id}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          <PhotoTile photo={item} />
        </View>
      )}
      onEndReached={log.loadMore}
      ListHeaderComponent={
        <>
          {header}
          <View style={styles.failures}>
            <UploadFailures photos={log.rows ?? []} />
          </View>
        </>
      }
      ListEmptyComponent={
        <HistoryEmpty
          log={log}
          heading="No photos yet"
          line="A photo now and then shows how the tree develops."
          action={{ label: 'Add the first photo', onPress: add }}
        />
      }
      fab={{ icon: 'photo', label: 'Add photo', onPress: add }}
    />
  );
}

const styles = StyleSheet.create({
  cell: { padding: 2 },
  failures: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.xs },
});
