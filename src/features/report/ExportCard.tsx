import { useState, type ReactElement } from 'react';
import { Card } from '@/design/components/Card';
import { Choice } from '@/design/components/Chip';
import { reportText } from '@/i18n/catalogue/report';
import { trendsText } from '@/i18n/catalogue/trends';
import { WeeksReportButton } from './WeeksReportButton';

const REPORT_WEEKS = [1, 2, 4];

export function ExportCard(): ReactElement {
  const [weeks, setWeeks] = useState(2);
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
      <WeeksReportButton weeks={weeks} label={text.button} />
    </Card>
  );
}
