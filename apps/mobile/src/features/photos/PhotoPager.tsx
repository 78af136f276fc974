import type { Photo } from '@bonsai/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { MOTION_MS } from '@/core/theme';
import { useDrag } from '@/core/use-drag';
import { PhotoImage } from './PhotoImage';

interface Props {
  photos: readonly Photo[];
  index: number;
  onShow: (photo: Photo) => void;
}

const SLIDE = { duration: MOTION_MS, useNativeDriver: Platform.OS !== 'web' };

/** A swipe turns the page if it would travel this share of the width. */
const TURNING_SHARE = 0.25;

function slide(position: Animated.Value, toValue: number): void {
  Animated.timing(position, { ...SLIDE, toValue }).start();
}

/** Photos side by side, to swipe through. Only the shown one and its neighbours are drawn. */
export function PhotoPager({ photos, index, onShow }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const [position] = useState(() => new Animated.Value(index));
  useEffect(() => slide(position, index), [position, index]);
  const sliding = { transform: [{ translateX: Animated.multiply(position, -width) }] };
  const swipe = useDrag('x', {
    onMove: (distance) => position.setValue(index - distance / width),
    onEnd: (travel) => {
      const next = Math.abs(travel) > TURNING_SHARE * width && photos[index - Math.sign(travel)];
      if (next) onShow(next);
      else slide(position, index);
    },
  });
  const first = Math.max(0, index - 1);
  return (
    <View
      {...swipe}
      style={styles.window}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Animated.View style={[styles.strip, sliding]}>
        {width > 0 &&
          photos
            .slice(first, index + 2)
            .map((photo, offset) => (
              <PhotoImage
                key={photo.id}
                photo={photo}
                size="full"
                whole
                drawing={160}
                style={[styles.page, { width, left: (first + offset) * width }]}
              />
            ))}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise take the swipe for itself.
  window: { flex: 1, overflow: 'hidden', ...Platform.select({ web: { touchAction: 'none' } }) },
  // A mouse would otherwise drag the picture out of the page.
  strip: { flex: 1, pointerEvents: 'none' },
  page: { position: 'absolute', top: 0, bottom: 0, backgroundColor: 'transparent' },
});
