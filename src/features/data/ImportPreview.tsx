import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { MonitorExport } from '@/core/importer/readExport';
import { Card } from '@/design/components/Card';
import { Notice } from '@/design/components/Notice';
import { Text } from '@/design/components/Text';
import { importText } from '@/i18n/catalogue/import';
import { useFormat } from '../shell/appContext';

export function ImportPreview({
  found,
  children,
}: {
  found: MonitorExport;
  children: ReactNode;
}): ReactElement {
  const format = useFormat();
  const { sensor, fingerSticks } = found.feed;
  const names = importText.facts;
  const facts = [
    [names.monitor, importText.monitors[found.origin]],
    [names.dates, format.dates(found.dates)],
    [names.unit, found.unit],
    [names.readings, importText.readingCount(sensor.times.length, fingerSticks.times.length)],
    [names.skipped, importText.skips(found.skipped).join('\n') || importText.noSkips],
  ];
  return (
    <Card icon="report" title={importText.found}>
      {facts.map(([name, value]) => (
        <View key={name} accessible>
          <Text size="caption">{name}</Text>
          <Text strong={name !== names.skipped}>{value}</Text>
        </View>
      ))}
      <Notice text={importText.zone(found.inPhoneZone)} />
      {children}
    </Card>
  );
}
