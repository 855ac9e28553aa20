import type { ReactElement } from 'react';
import { Columns } from '@/design/components/Columns';
import { Page } from '@/design/components/Page';
import { commonText } from '@/i18n/catalogue/common';
import { ReferencesButton } from '../shell/HeaderButtons';
import { useOpened } from '../shell/useOpened';
import { DefaultTagsCard } from './DefaultTagsCard';
import { GlucoseCards } from './GlucoseCards';
import { InjectionDayCard } from './InjectionDayCard';
import { MoreCard } from './MoreCard';
import { MorningCard } from './MorningCard';
import { SleepCard } from './SleepCard';

export function SettingsTab(): ReactElement {
  const opened = useOpened();
  return (
    <Page title={commonText.tabs.settings} trailing={<ReferencesButton />}>
      <Columns
        first={
          <>
            <GlucoseCards />
            {opened && <SleepCard />}
          </>
        }
        second={
          opened && (
            <>
              <MorningCard />
              <InjectionDayCard />
              <DefaultTagsCard />
              <MoreCard />
            </>
          )
        }
      />
    </Page>
  );
}
