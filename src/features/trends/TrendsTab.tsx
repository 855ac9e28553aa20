import { useDeferredValue, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DEFAULT_WEEKS, rangeForTrends, TREND_WEEKS, trendsOf } from '@/core/trends/trends';
import { Choice } from '@/design/components/Chip';
import { Columns } from '@/design/components/Columns';
import { MessageCard } from '@/design/components/MessageCard';
import { Notice } from '@/design/components/Notice';
import { Page } from '@/design/components/Page';
import { Text } from '@/design/components/Text';
import { flow } from '@/design/layout';
import { commonText } from '@/i18n/catalogue/common';
import { trendsText } from '@/i18n/catalogue/trends';
import { trendsInput } from '@/state/trendsInput';
import { ExportCard } from '../report/ExportCard';
import { useAppState, useFormat, useUnhurried } from '../shell/appContext';
import { ReferencesButton } from '../shell/HeaderButtons';
import { useLoaded } from '../shell/useLoaded';
import { useOpened } from '../shell/useOpened';
import { AveragesCard } from './AveragesCard';
import { CalendarCard } from './CalendarCard';
import { DoseWeekCard } from './DoseWeekCard';
import { SleepLinkCard } from './SleepLinkCard';
import { TagEffectsCard } from './TagEffectsCard';
import { OverlayCard, ScoreCard } from './WeekCards';

export function TrendsTab(): ReactElement {
  const format = useFormat();
  const today = useAppState((state) => state.today);
  const input = useUnhurried(trendsInput);
  const [weeks, setWeeks] = useState<number>(DEFAULT_WEEKS);
  const opened = useOpened();
  // Deferred with the nights, so that no frame shows figures from a part of the period.
  const shownWeeks = useDeferredValue(weeks);
  const loaded = useDeferredValue(useLoaded(rangeForTrends(input.end, weeks)));
  const trends = trendsOf(input, shownWeeks);

  const first = (
    <>
      <ScoreCard week={trends.week} />
      <OverlayCard week={trends.week} />
      <View style={flow.stack}>
        <Text role="heading" aria-level={2} size="title">
          {format.dates(trends.period.range)}
        </Text>
        <Choice
          label={trendsText.period}
          options={TREND_WEEKS}
          nameOf={trendsText.weeks}
          value={weeks}
          onChange={setWeeks}
        />
      </View>
      {loaded ? <AveragesCard trends={trends} /> : <MessageCard title={commonText.loadingNights} />}
      {loaded && opened && <TagEffectsCard effects={trends.tagEffects} />}
    </>
  );
  const second = opened && (
    <>
      {loaded && <SleepLinkCard trends={trends} />}
      {loaded && <DoseWeekCard days={trends.doseWeek} />}
      <CalendarCard latest={input.end} />
      <ExportCard />
    </>
  );
  return (
    <Page
      title={commonText.tabs.trends}
      caption={format.dates(trends.week.range)}
      trailing={<ReferencesButton />}
    >
      {input.end !== today && (
        <Notice text={trendsText.endsEarlier(format.date(input.end, 'dated'))} />
      )}
      <Columns first={first} second={second} />
    </Page>
  );
}
