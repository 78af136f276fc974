import type { Photo } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Layout';
import { Meta, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { dotted, formatDay } from '@/core/format';
import { RADIUS, SPACE } from '@/core/theme';
import { useCollection } from '@/stores/collection';
import { useUploadFailures } from '@/stores/sync-status';
import { openPhoto } from '../navigation/destinations';
import { PhotoImage } from '../photos/PhotoImage';

/** A photo whose file has not reached the server. It opens in the viewer, where it can be deleted. */
export function UnsentPhotoRow({ photo }: { photo: Photo }): ReactNode {
  const treeName = useCollection(({ trees }) => trees.get(photo.bonsaiId)?.name);
  const failure = useUploadFailures((failures) => failures[photo.storagePath]);
  return (
    <Card>
      <Touchable onPress={() => openPhoto(photo)} style={styles.row}>
        <Row gap="m">
          <PhotoImage photo={photo} drawing={32} style={styles.picture} />
          <Column gap="xs" style={styles.words}>
            <Text kind="strong">{`Photo of ${treeName ?? 'a tree'}`}</Text>
            <Meta>{dotted(formatDay(photo.takenOn), 'Only on this device')}</Meta>
            {failure && <Text colour="danger">{failure}</Text>}
          </Column>
        </Row>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { padding: SPACE.l },
  picture: { width: 56, height: 56, borderRadius: RADIUS.chip, alignSelf: 'flex-start' },
  words: { flex: 1 },
});
