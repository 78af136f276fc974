import type { Photo } from '@bonsai/domain';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Row } from '@/components/Layout';
import { Meta, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatDay } from '@/core/format';
import { RADIUS, SPACE, themedStyles } from '@/core/theme';
import { openPhoto } from '../navigation/destinations';
import { PhotoImage } from './PhotoImage';
import { UploadFailures, useUploadLabel } from './upload-state';

interface Props {
  photo: Photo;
  /** Shows the day beneath the picture. */
  dated?: boolean;
  style: StyleProp<ViewStyle>;
}

export function PhotoTile({ photo, dated, style }: Props): ReactNode {
  const styles = useStyles();
  const state = useUploadLabel(photo);
  const day = formatDay(photo.takenOn);
  return (
    <Touchable
      aria-label={`Photo of ${day}, ${state}`}
      onPress={() => openPhoto(photo)}
      style={style}
    >
      <PhotoImage photo={photo} style={styles.square} />
      {dated && <Meta style={styles.day}>{day}</Meta>}
      {state !== 'Uploaded' && (
        <Text kind="chip" colour="onPhoto" style={styles.state}>
          {state}
        </Text>
      )}
    </Touchable>
  );
}

const IN_STRIP = { width: 88 };

/** A record's photos. */
export function PhotoStrip({ photos }: { photos: readonly Photo[] }): ReactNode {
  return (
    <>
      <Row gap="s" wrap>
        {photos.map((photo) => (
          <PhotoTile key={photo.id} photo={photo} style={IN_STRIP} />
        ))}
      </Row>
      <UploadFailures photos={photos} />
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  square: { aspectRatio: 1, borderRadius: RADIUS.chip },
  day: { paddingTop: SPACE.xs },
  state: {
    position: 'absolute',
    left: SPACE.s,
    top: SPACE.s,
    paddingHorizontal: SPACE.xs,
    borderRadius: SPACE.xs,
    backgroundColor: palette.photoShade,
  },
}));
