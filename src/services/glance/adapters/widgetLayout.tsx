import { Gauge, HStack, Image, Spacer, Text, VStack, ZStack } from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  foregroundStyle,
  gaugeStyle,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  privacySensitive,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';
import type { Palette } from '@/design/tokens';
import type { GlanceCard } from '../glance';

/** Empty until the app has published once. */
export interface WidgetProps {
  kind?: 'night' | 'score';
  card?: GlanceCard;
  light?: Palette;
  dark?: Palette;
}

/** This runs in the widget extension, as a string: it can use nothing else from this file. */
export function widgetLayout(props: WidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const card = props.card;
  const palette = environment.colorScheme === 'dark' ? props.dark : props.light;
  if (!card || !palette) {
    return <Image systemName="sunrise" modifiers={[containerBackground('clear', 'widget')]} />;
  }

  const ink = { dawn: palette.dawnText, low: palette.low, plain: palette.accent }[card.tone];
  const whole = [
    containerBackground(palette.card, 'widget'),
    widgetURL(card.url),
    privacySensitive(true),
    accessibilityElement('ignore'),
    accessibilityLabel(card.spoken),
  ];
  const line = (text: string, size: number, colour: string, lines: number): ReactElement | null =>
    text === '' ? null : (
      <Text
        modifiers={[
          font({ size, weight: size > 14 ? 'bold' : 'semibold', design: 'rounded' }),
          foregroundStyle(colour),
          lineLimit(lines),
          minimumScaleFactor(0.6),
          layoutPriority(lines),
        ]}
      >
        {text}
      </Text>
    );
  // A gauge's own labels do not draw in a widget.
  const gauge = (colour: string): ReactElement => (
    <ZStack>
      <Gauge value={card.fraction} modifiers={[gaugeStyle('circularCapacity'), tint(colour)]} />
      {line(card.value, 15, colour, 1)}
    </ZStack>
  );

  if (environment.widgetFamily === 'accessoryCircular') {
    return <ZStack modifiers={whole}>{gauge(palette.onSky)}</ZStack>;
  }
  return (
    <VStack alignment="leading" spacing={2} modifiers={whole}>
      <HStack>
        {line(card.title, 12, palette.muted, 1)}
        <Spacer />
        <Image systemName={card.symbol} size={14} color={ink} />
      </HStack>
      {line(card.low, 12, palette.low, 3)}
      <Spacer minLength={0} />
      {line(card.headline, 14, ink, 2)}
      {props.kind === 'score' ? (
        gauge(ink)
      ) : (
        <HStack alignment="firstTextBaseline" spacing={3}>
          {line(card.value, 28, palette.text, 1)}
          {line(card.unit, 12, palette.muted, 1)}
        </HStack>
      )}
      {line(card.detail, 12, palette.muted, 1)}
    </VStack>
  );
}
