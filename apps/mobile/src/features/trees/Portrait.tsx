import type { Photo, Tree } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Drawing } from '@/components/icons/Drawing';
import { Column, Row } from '@/components/Layout';
import { Meta, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { dotted, formatDay } from '@/core/format';
import { SIZE, SPACE } from '@/core/theme';
import { useCollection } from '@/stores/collection';
import { openPhoto } from '../navigation/destinations';
import { PhotoImage } from '../photos/PhotoImage';

/** A photo takes at most these shares of the page, so that the facts begin on the first screen. */
const TALLEST_COVER = { ofWidth: 0.8, ofHeight: 0.45 };

/** The title bar may cut a longer name short, so the page spells it out. */
const LONGEST_NAME_IN_TITLE = 40;

function Cover({ photo }: { photo: Photo }): ReactNode {
  const window = useWindowDimensions();
  const width = Math.min(window.width, SIZE.column);
  const shape = Math.min(photo.height / photo.width, TALLEST_COVER.ofWidth);
  const height = Math.min(width * shape, window.height * TALLEST_COVER.ofHeight);
  return (
    <Touchable
      aria-label={`Cover photo, ${formatDay(photo.takenOn)}`}
      onPress={() => openPhoto(photo)}
    >
      <PhotoImage photo={photo} size="full" whole drawing={120} style={{ height }} />
    </Touchable>
  );
}

/** The tree's cover photo, whole and with nothing over it, and beneath it what kind of tree it is. */
export function Portrait({ tree, onAddPhoto }: { tree: Tree; onAddPhoto: () => void }): ReactNode {
  const cover = useCollection((view) => view.summaries.get(tree.id)?.cover);
  const visible = useCollection((view) => view.settings.visibleProperties);
  const [first, ...rest] = [
    tree.name.length > LONGEST_NAME_IN_TITLE && tree.name,
    ...(['commonName', 'species', 'style'] as const).map(
      (key) => visible.includes(key) && tree[key] !== tree.name && tree[key],
    ),
  ].filter(Boolean);
  return (
    <>
      {cover && <Cover photo={cover} />}
      {(!!first || !cover) && (
        <Row gap="m" style={styles.caption}>
          {!cover && <Drawing size={88} />}
          <Column grow>
            {!!first && <Text kind="name">{first}</Text>}
            {rest.length > 0 && <Meta>{dotted(...rest)}</Meta>}
            {!cover && (
              <Touchable onPress={onAddPhoto}>
                <Text kind="label" colour="green">
                  Add its first photo
                </Text>
              </Touchable>
            )}
          </Column>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: SPACE.l, paddingTop: SPACE.m },
});
