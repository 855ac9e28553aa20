import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { NightAnalysis } from '@/core/night/night';
import { sheetBody } from '@/design/components/Sheet';
import { nightDateLine } from '@/i18n/catalogue/nightStory';
import { useAppState } from '../shell/appContext';
import { useRouteDate } from '../shell/navigation';
import { SheetRoute } from '../shell/SheetRoute';
import { useNight } from '../shell/useLoaded';
import { AbsentNight } from './AbsentNight';

export interface NightSheetProps {
  night: NightAnalysis;
  heading: { title: string; caption: string };
}

interface Props {
  title: string;
  Content(props: NightSheetProps): ReactElement;
}

/** Shows a sheet's content once the night in the address, and what is stored with it, has loaded. */
export function NightSheetGate({ title, Content }: Props): ReactElement {
  const date = useRouteDate();
  const night = useNight(date);
  const caption = useAppState(({ today, format }) => nightDateLine(date, today, format));
  const heading = { title, caption };
  if (typeof night !== 'string') return <Content key={date} night={night} heading={heading} />;
  return (
    <SheetRoute {...heading}>
      <View style={sheetBody}>
        <AbsentNight why={night} />
      </View>
    </SheetRoute>
  );
}
