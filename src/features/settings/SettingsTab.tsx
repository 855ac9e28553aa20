import type { ReactElement } from 'react';
import { Columns } from '@/design/components/Columns';
import { Page } from '@/design/components/Page';
import { commonText } from '@/i18n/catalogue/common';
import { ReferencesButton } from '../shell/HeaderButtons';
import { DefaultTagsCard } from './DefaultTagsCard';
import { GlucoseCards } from './GlucoseCards';
import { InjectionDayCard } from './InjectionDayCard';
import { SleepCard } from './SleepCard';

export function SettingsTab(): ReactElement {
  return (
    <Page title={commonText.tabs.settings} trailing={<ReferencesButton />}>
      <Columns
        first={<GlucoseCards />}
        second={
          <>
            <SleepCard />
            <InjectionDayCard />
            <DefaultTagsCard />
          </>
        }
      />
    </Page>
  );
}
