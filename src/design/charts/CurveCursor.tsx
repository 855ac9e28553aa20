import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { nearestIndex, pointAt, type GlucosePoint, type Series } from '@/core/night/series';
import { Text } from '../components/Text';
import { flow, useLayout } from '../layout';
import { useLook } from '../theme';
import { corner, space } from '../tokens';
import type { NightScene } from './nightScene';
import { textWidth } from './scene';

const DOT = 14;
const LINGER_MS = 4000;
const KEY_STEPS: Record<string, number> = {
  ArrowLeft: -1,
  ArrowDown: -1,
  ArrowRight: 1,
  ArrowUp: 1,
};

interface Props {
  scene: NightScene;
  /** Not empty. */
  readings: Series;
  label: string;
  describe(point: GlucosePoint): string;
}

/** Lies over the curve and holds the only state that a drag changes, so the curve never redraws. */
export function CurveCursor({ scene, readings, label, describe }: Props): ReactElement {
  const [time, setTime] = useState<number | null>(null);
  const [released, setReleased] = useState(false);
  const last = readings.times.length - 1;
  const index = time === null ? null : nearestIndex(readings, time);
  const point = pointAt(readings, index ?? 0);

  useEffect(() => {
    const timer = released ? setTimeout(() => setTime(null), LINGER_MS) : undefined;
    return () => clearTimeout(timer);
  }, [released, time]);

  function moveTo(x: number, isReleased: boolean): void {
    setTime(readings.times[nearestIndex(readings, scene.x.invert(x))]);
    setReleased(isReleased);
  }

  function step(by: number): void {
    setTime(readings.times[Math.min(last, Math.max(0, (index ?? 0) + by))]);
    setReleased(false);
  }

  const drag = Gesture.Pan()
    .withTestId('curve')
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => moveTo(x, false))
    .onEnd(({ x }) => moveTo(x, true));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(8)
    .onEnd(({ x }) => moveTo(x, true));

  const keyboard = {
    onKeyDown(event: { key: string; preventDefault(): void }): void {
      if (!(event.key in KEY_STEPS)) return;
      event.preventDefault();
      step(KEY_STEPS[event.key]);
    },
  };

  return (
    <GestureDetector gesture={Gesture.Race(drag, tap)} touchAction="pan-y">
      <View
        {...(keyboard as object)}
        accessible
        tabIndex={0}
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={last}
        aria-valuenow={index ?? 0}
        aria-valuetext={describe(point)}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={(event) =>
          step(event.nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onBlur={() => setTime(null)}
        style={StyleSheet.absoluteFill}
      >
        {index !== null && <Readout scene={scene} point={point} text={describe(point)} />}
      </View>
    </GestureDetector>
  );
}

interface ReadoutProps {
  scene: NightScene;
  point: GlucosePoint;
  text: string;
}

function Readout({ scene, point, text }: ReadoutProps): ReactElement {
  const { palette } = useLook();
  const { fontScale } = useLayout();
  const { plot } = scene;
  const [x, y] = [scene.x(point.time), scene.y(point.mgdl)];
  const width = Math.min(scene.width, textWidth(text, 12 * fontScale) + space.base);
  const left = Math.min(scene.width - width, Math.max(0, x - width / 2));
  const ink = { backgroundColor: palette.text };
  const at = (translateX: number, translateY: number): object => ({
    transform: [{ translateX }, { translateY }],
  });
  return (
    <>
      <View style={{ height: plot.top, backgroundColor: palette.card }} />
      <View style={[styles.hair, ink, { height: plot.bottom }, at(x - 0.5, 0)]} />
      <View
        style={[styles.dot, ink, { borderColor: palette.card }, at(x - DOT / 2, y - DOT / 2)]}
      />
      <View style={[styles.bubble, flow.centre, ink, { width }, at(left, -space.hair)]}>
        <Text size="caption" strong centred ink="card">
          {text}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hair: { position: 'absolute', width: 1 },
  dot: { position: 'absolute', width: DOT, height: DOT, borderRadius: DOT, borderWidth: 2 },
  bubble: { position: 'absolute', minHeight: 24, borderRadius: corner.field },
});
