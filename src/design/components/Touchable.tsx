import { useRef, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const SpringingPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_SCALE = 0.96;
/** With a mouse, a swipe that starts on a control would also press it. */
const SWIPE_DISTANCE = 40;

interface Props extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
  ref?: Ref<View>;
}

export function Touchable({ onPress, style, disabled, ...rest }: Props): ReactElement {
  const [scale] = useState(() => new Animated.Value(1));
  const [pressed, setPressed] = useState(false);
  const startX = useRef(NaN);
  const still = useReducedMotion();

  function show(isPressed: boolean): void {
    setPressed(isPressed);
    if (still) return;
    const toValue = isPressed ? PRESSED_SCALE : 1;
    Animated.spring(scale, { toValue, speed: 40, useNativeDriver: Platform.OS !== 'web' }).start();
  }

  return (
    <SpringingPressable
      role="button"
      {...rest}
      disabled={disabled}
      onPressIn={({ nativeEvent }) => {
        startX.current = nativeEvent.pageX;
        show(true);
      }}
      onPressOut={() => show(false)}
      onPress={(event) => {
        const swiped =
          Platform.OS === 'web' &&
          Math.abs(event.nativeEvent.pageX - startX.current) > SWIPE_DISTANCE;
        startX.current = NaN;
        if (!swiped) onPress();
      }}
      style={[style, { opacity: disabled ? 0.4 : pressed ? 0.8 : 1, transform: [{ scale }] }]}
    />
  );
}
