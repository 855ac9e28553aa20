import { useRef, useState, type ReactElement } from 'react';
import type { View } from 'react-native';
import { daysEnding, type NightDate } from '@/core/calendar/dates';
import { periodOf } from '@/core/trends/period';
import { trendsOf } from '@/core/trends/trends';
import { Button } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { Choice } from '@/design/components/Chip';
import { Text } from '@/design/components/Text';
import { reportText } from '@/i18n/catalogue/report';
import { trendsText } from '@/i18n/catalogue/trends';
import { loadTrendsInput } from '@/state/trendsInput';
import { useApp, useAppState } from '../shell/appContext';
import { SharingRetry } from '../shell/SharingRetry';
import { useSharing } from '../shell/useSharing';
import { weeksReport } from './weeksReport';

const REPORT_WEEKS = [1, 2, 4];

export function ExportCard({ end }: { end: NightDate }): ReactElement {
  const app = useApp();
  const [weeks, setWeeks] = useState(2);
  const isEmpty = useAppState(
    (state) => periodOf(state.nights, daysEnding(end, weeks * 7)).nights.length === 0,
  );
  const button = useRef<View>(null);
  const sharing = useSharing(button, async (documents) => {
    const trends = trendsOf(await loadTrendsInput(app, end, weeks), weeks);
    return documents.makePdf(weeksReport(trends, app.store.getState()));
  });
  const busy = sharing.status === 'working';
  const text = reportText.export;
  return (
    <Card icon="report" title={text.title} caption={text.caption}>
      <Choice
        label={text.length}
        options={REPORT_WEEKS}
        nameOf={trendsText.weeks}
        value={weeks}
        onChange={setWeeks}
      />
      {isEmpty && <Text ink="muted">{text.empty}</Text>}
      <Button
        ref={button}
        icon="share"
        label={busy ? text.working : text.button}
        busy={busy}
        disabled={isEmpty}
        onPress={sharing.start}
      />
      <SharingRetry sharing={sharing} text={text.failed} />
    </Card>
  );
}
