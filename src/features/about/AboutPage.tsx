import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { BrandMark } from '@/design/components/BrandMark';
import { Card } from '@/design/components/Card';
import { Columns } from '@/design/components/Columns';
import { LinkRow } from '@/design/components/Rows';
import { Text } from '@/design/components/Text';
import { flow } from '@/design/layout';
import { useLook } from '@/design/theme';
import { space } from '@/design/tokens';
import { commonText } from '@/i18n/catalogue/common';
import { aboutText, legalText } from '@/i18n/catalogue/legal';
import { useApp } from '../shell/appContext';
import { SubPage } from '../shell/SubPage';

export function AboutPage(): ReactElement {
  const { device } = useApp().services;
  const { palette } = useLook();
  const identity = (
    <Card
      style={[
        flow.centre,
        flow.close,
        { backgroundColor: palette.sky, paddingVertical: space.section },
      ]}
    >
      <BrandMark height={72} />
      <Text size="figure" ink="onSky">
        {commonText.appName}
      </Text>
      <Text ink="onSky">{aboutText.version(device.appVersion)}</Text>
    </Card>
  );
  const smallPrint = (
    <>
      <Card icon="info" title={aboutText.disclaimer} order={1}>
        <Text>{legalText.disclaimer}</Text>
        <Text>{legalText.limits}</Text>
      </Card>
      <Card order={2}>
        <LinkRow icon="lock" {...aboutText.policy} onPress={() => router.navigate('/privacy')} />
      </Card>
    </>
  );
  return (
    <SubPage title={aboutText.title}>
      <Columns first={identity} second={smallPrint} />
    </SubPage>
  );
}
