import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BrandMark } from '@/design/components/BrandMark';
import { SkyContent, SkyPage } from '@/design/components/SkyPage';
import { Text } from '@/design/components/Text';
import { flow } from '@/design/layout';
import { welcomeText } from '@/i18n/catalogue/welcome';
import { useApp } from '../shell/appContext';
import { ReferencesButton } from '../shell/HeaderButtons';
import { SkyStatusBar } from '../shell/SkyStatusBar';
import { Connection } from './Connection';
import { Introduction } from './Introduction';

export function WelcomeScreen(): ReactElement {
  const { store } = useApp().services.health;
  const [accepted, setAccepted] = useState(false);
  const { title, body } = accepted ? welcomeText.connecting(store) : welcomeText.greeting;
  const header = (
    <>
      <View style={flow.spread}>
        <BrandMark height={52} />
        <ReferencesButton tone="sky" />
      </View>
      <Text role="heading" size="large" ink="onSky">
        {title}
      </Text>
      <Text ink="onSky">{body}</Text>
    </>
  );
  return (
    <SkyPage key={title} header={header}>
      <SkyStatusBar />
      <SkyContent>
        {accepted ? <Connection /> : <Introduction onAccept={() => setAccepted(true)} />}
      </SkyContent>
    </SkyPage>
  );
}
