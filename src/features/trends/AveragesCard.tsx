import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Trends } from '@/core/trends/trends';
import { Card, Divider } from '@/design/components/Card';
import { Figure } from '@/design/components/Figure';
import { Text } from '@/design/components/Text';
import { flow } from '@/design/layout';
import { periodFigures } from '@/i18n/catalogue/periodFigures';
import { useFormat } from '../shell/appContext';

export function AveragesCard({ trends }: { trends: Trends }): ReactElement {
  const format = useFormat();
  return (
    <Card order={2}>
      {Object.values(periodFigures(trends, format)).flatMap(
        ({ title, basis, value, unit, change }, index) => [
          index > 0 && <Divider key={index} />,
          <View key={title} accessible>
            <View style={flow.spread}>
              <View style={flow.shrink}>
                <Text strong>{title}</Text>
                <Text size="caption">{basis}</Text>
              </View>
              <Figure value={value} unit={unit} />
            </View>
            {change && <Text size="caption">{change}</Text>}
          </View>,
        ],
      )}
    </Card>
  );
}
