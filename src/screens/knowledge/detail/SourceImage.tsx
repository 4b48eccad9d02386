import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useFileUri } from '../../../state/queries/knowledge';
import { Pressable } from '../../../ui/Pressable';
import { useTheme } from '../../../ui/theme';
import { radii } from '../../../ui/tokens';

const MIN_PREVIEW_ASPECT_RATIO = 0.9;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;

// With any other cache policy, a copy of the image would outlive its source on disk.
const imageProps = { cachePolicy: 'none', contentFit: 'contain', style: { flex: 1 } } as const;

export function ImagePreview({ filePath, onPress }: { filePath: string; onPress: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: uri } = useFileUri(filePath);
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  return (
    <Pressable
      aria-label={t('knowledge.detail.enlargeImage')}
      onPress={onPress}
      style={[styles.preview, { aspectRatio, backgroundColor: colors.fill, borderColor: colors.border }]}
    >
      <Image
        {...imageProps}
        source={uri}
        alt=""
        onLoad={({ source }) =>
          setAspectRatio(Math.max(MIN_PREVIEW_ASPECT_RATIO, source.width / source.height))
        }
      />
    </Pressable>
  );
}

/** Fills its parent. A pinch or a double tap zooms, and a drag pans. */
export function ZoomableImage({ filePath, label }: { filePath: string; label: string }) {
  const { data: uri } = useFileUri(filePath);
  const [size, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });

  function clampOffset(value: number, length: number): number {
    'worklet';
    const maxOffset = (length * (scale.get() - 1)) / 2;
    return clamp(value, -maxOffset, maxOffset);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE))),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      const { x, y } = offset.get();
      offset.set({ x: clampOffset(x + changeX, size.width), y: clampOffset(y + changeY, size.height) });
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => scale.set(withTiming(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE))),
  );
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampOffset(offset.get().x, size.width) },
      { translateY: clampOffset(offset.get().y, size.height) },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.frame}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          <Image {...imageProps} source={uri} alt={label} allowDownscaling={false} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  preview: { overflow: 'hidden', borderWidth: 1, borderRadius: radii.button },
  frame: { flex: 1, overflow: 'hidden' },
});
