import { useRef, type ReactElement } from 'react';
import type { View } from 'react-native';
import { daysEnding } from '@/core/calendar/dates';
import { periodEnd, periodOf } from '@/core/trends/period';
import { trendsOf } from '@/core/trends/trends';
import { Button } from '@/design/components/Button';
import { Text } from '@/design/components/Text';
import { reportText } from '@/i18n/catalogue/report';
import { loadTrendsInput } from '@/state/trendsInput';
import { useApp, useAppState } from '../shell/appContext';
import { SharingRetry } from '../shell/SharingRetry';
import { useSharing } from '../shell/useSharing';
import { weeksReport } from './weeksReport';

export function WeeksReportButton({
  weeks,
  label,
}: {
  weeks: number;
  label: string;
}): ReactElement {
  const app = useApp();
  const end = useAppState(({ nights, today }) => periodEnd(nights, today));
  const isEmpty = useAppState(
    ({ nights }) => periodOf(nights, daysEnding(end, weeks * 7)).nights.length === 0,
  );
  const button = useRef<View>(null);
  const sharing = useSharing(button, async (documents) => {
    const trends = trendsOf(await loadTrendsInput(app, end, weeks), weeks);
    return documents.makePdf(weeksReport(trends, app.store.getState()));
  });
  const busy = sharing.status === 'working';
  const text = reportText.export;
  return (
    <>
      {isEmpty && <Text ink="muted">{text.empty}</Text>}
      <Button
        ref={button}
        icon="share"
        label={busy ? text.working : label}
        busy={busy}
        disabled={isEmpty}
        onPress={sharing.start}
      />
      <SharingRetry sharing={sharing} text={text.failed} />
    </>
  );
}
