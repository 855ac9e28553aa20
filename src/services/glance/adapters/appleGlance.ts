import { createWidget } from 'expo-widgets';
import { darkPalette, lightPalette } from '@/design/tokens';
import type { Glance } from '../glance';
import { nativeGlance } from './nativeGlance';
import { widgetLayout } from './widgetLayout';

export function appleGlance(): Glance {
  // The names are those in app.json.
  const widgets = {
    night: createWidget('LastNight', widgetLayout),
    score: createWidget('DawnScore', widgetLayout),
  };
  return {
    async publish(snapshot) {
      for (const kind of ['night', 'score'] as const) {
        widgets[kind].updateTimeline(
          snapshot.timeline.map((entry) => ({
            date: new Date(Math.max(entry.from, Date.now())),
            props: { kind, card: entry[kind], light: lightPalette, dark: darkPalette },
          })),
        );
      }
      await nativeGlance.publish(snapshot);
    },
  };
}
