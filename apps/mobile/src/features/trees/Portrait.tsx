import type { Tree } from '@bonsai/domain';
import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { Text } from '@/components/Text';
import { dotted } from '@/core/format';
import { SPACE, usePalette } from '@/core/theme';
import { useCollection } from '@/stores/collection';
import { PhotoImage } from '../photos/PhotoImage';

/** Keeps white text readable on any photo. */
function Shade(): ReactNode {
  const id = useId();
  const { ink } = usePalette();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill} aria-hidden>
      <Defs>
        <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={ink} stopOpacity={0} />
          <Stop offset="0.5" stopColor={ink} stopOpacity={0.58} />
          <Stop offset="1" stopColor={ink} stopOpacity={0.75} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}

/** The tree's cover photo, with its name over it. */
export function Portrait({ tree }: { tree: Tree }): ReactNode {
  const cover = useCollection((view) => view.summaries.get(tree.id)?.cover);
  const visible = useCollection((view) => view.settings.visibleProperties);
  const kind = dotted(
    ...(['commonName', 'species'] as const).map((key) => visible.includes(key) && tree[key]),
  );
  const colour = cover ? 'onPhoto' : 'text';
  return (
    <View style={cover ? styles.tall : styles.short}>
      <PhotoImage
        photo={cover}
        size="full"
        drawing={120}
        style={[StyleSheet.absoluteFill, !cover && styles.beside]}
      />
      <View>
        {cover && <Shade />}
        <View style={[styles.caption, cover ? styles.shaded : styles.narrow]}>
          <Text kind="title" colour={colour}>
            {tree.name}
          </Text>
          {kind !== '' && (
            <Text kind="meta" colour={colour}>
              {kind}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tall: { minHeight: 260, justifyContent: 'flex-end' },
  short: { minHeight: 136, justifyContent: 'flex-end' },
  beside: { alignItems: 'flex-end', paddingRight: SPACE.l },
  caption: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m },
  shaded: { paddingTop: 44 },
  narrow: { marginRight: 128 },
});
