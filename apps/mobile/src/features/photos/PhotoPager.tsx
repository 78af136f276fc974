import type { Photo } from '@bonsai/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { MOTION_MS } from '@/core/theme';
import { PhotoImage } from './PhotoImage';

interface Props {
  photos: readonly Photo[];
  index: number;
  onShow: (photo: Photo) => void;
}

const SLIDE = { duration: MOTION_MS, useNativeDriver: Platform.OS !== 'web' };

/** A swipe turns the page if it would travel this share of the width, coasting for a moment. */
const TURNING_SHARE = 0.25;
const COASTING_SECONDS = 0.15;

function slide(position: Animated.Value, toValue: number): void {
  Animated.timing(position, { ...SLIDE, toValue }).start();
}

/** Photos side by side, to swipe through. Only the shown one and its neighbours are drawn. */
export function PhotoPager({ photos, index, onShow }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const [position] = useState(() => new Animated.Value(index));
  useEffect(() => slide(position, index), [position, index]);
  const sliding = { transform: [{ translateX: Animated.multiply(position, -width) }] };
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-10, 10])
    .onUpdate(({ translationX }) => position.setValue(index - translationX / width))
    .onEnd(({ translationX, velocityX }) => {
      const travel = (translationX + velocityX * COASTING_SECONDS) / width;
      const next = Math.abs(travel) > TURNING_SHARE && photos[index - Math.sign(travel)];
      if (next) onShow(next);
      else slide(position, index);
    });
  const first = Math.max(0, index - 1);
  return (
    <GestureDetector gesture={swipe}>
      <View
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
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden' },
  // A mouse would otherwise drag the picture out of the page.
  strip: { flex: 1, pointerEvents: 'none' },
  page: { position: 'absolute', top: 0, bottom: 0, backgroundColor: 'transparent' },
});
