import type { Photo } from '@bonsai/domain';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Drawing } from '@/components/icons/Drawing';
import { themedStyles } from '@/core/theme';
import type { PhotoSize } from '@/services/api/api';
import { useSyncState } from '@/stores/sync-status';
import { useSession } from '@/stores/session';

type Shown = Pick<Photo, 'storagePath' | 'uploadState'>;

function usePhotoUri(photo: Shown | null | undefined, size: PhotoSize): string | undefined {
  const { storagePath, uploadState } = photo ?? {};
  const source = useSession((session) => session.account?.photos);
  // What could not be fetched is tried again when the connection is back.
  const connection = useSyncState((sync) => sync.kind);
  const [found, setFound] = useState<{ storagePath: string; uri: string }>();
  useEffect(() => {
    if (!storagePath || !uploadState) return;
    let wanted = true;
    source?.uri({ storagePath, uploadState }, size).then(
      (uri) => wanted && uri && setFound({ storagePath, uri }),
      () => undefined,
    );
    return () => {
      wanted = false;
    };
  }, [source, storagePath, uploadState, size, connection]);
  // A list reuses its rows, and must not show the last tree's photo meanwhile.
  return found?.storagePath === storagePath ? found?.uri : undefined;
}

interface Props {
  photo: Shown | null | undefined;
  size?: PhotoSize;
  /** Shows all of the picture, where otherwise it fills the frame. */
  whole?: boolean;
  /** The size of the drawing that stands in for a picture. */
  drawing?: number;
  style: StyleProp<ViewStyle>;
}

export function PhotoImage({
  photo,
  size = 'thumb',
  whole,
  drawing = 48,
  style,
}: Props): ReactNode {
  const uri = usePhotoUri(photo, size);
  const source = uri ? { uri } : undefined;
  return (
    <View style={[useStyles().frame, style]}>
      {source ? (
        <Image
          source={source}
          accessibilityLabel=""
          cachePolicy="memory"
          contentFit={whole ? 'contain' : 'cover'}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Drawing size={drawing} />
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: palette.inset,
  },
}));
