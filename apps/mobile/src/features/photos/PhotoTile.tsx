import type { Photo } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDay } from '@/core/format';
import { RADIUS, themedStyles } from '@/core/theme';
import { openPhoto } from '../navigation/destinations';
import { PhotoImage } from './PhotoImage';
import { UploadFailures, useUploadLabel } from './upload-state';

export function PhotoTile({ photo, side }: { photo: Photo; side?: number }): ReactNode {
  const styles = useStyles();
  const state = useUploadLabel(photo);
  return (
    <Touchable
      aria-label={`Photo of ${formatDay(photo.takenOn)}, ${state}`}
      onPress={() => openPhoto(photo)}
      style={[styles.tile, side !== undefined && { width: side }]}
    >
      <PhotoImage photo={photo} style={styles.square} />
      {state !== 'Uploaded' && (
        <Text kind="chip" colour="onPhoto" centred style={styles.state}>
          {state}
        </Text>
      )}
    </Touchable>
  );
}

/** A record's photos. */
export function PhotoStrip({ photos }: { photos: readonly Photo[] }): ReactNode {
  return (
    <>
      <Row gap="s" wrap>
        {photos.map((photo) => (
          <PhotoTile key={photo.id} photo={photo} side={88} />
        ))}
      </Row>
      <UploadFailures photos={photos} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  tile: { borderRadius: RADIUS.chip, overflow: 'hidden' },
  square: { aspectRatio: 1 },
  state: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: palette.photoShade,
  },
}));
