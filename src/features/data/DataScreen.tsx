import type { ReactElement } from 'react';
import { Columns } from '@/design/components/Columns';
import { dataText } from '@/i18n/catalogue/data';
import { SubPage } from '../shell/SubPage';
import { DeleteCard } from './DeleteCard';
import { KeepCard } from './KeepCard';

export function DataScreen(): ReactElement {
  return (
    <SubPage title={dataText.title}>
      <Columns first={<KeepCard />} second={<DeleteCard />} />
    </SubPage>
  );
}
