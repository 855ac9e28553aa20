import type { ReactElement } from 'react';
import { MessageCard } from '@/design/components/MessageCard';
import { commonText } from '@/i18n/catalogue/common';
import { nightText } from '@/i18n/catalogue/night';

export function AbsentNight({ why }: { why: 'loading' | 'missing' }): ReactElement {
  if (why === 'loading') return <MessageCard title={commonText.loadingNights} />;
  return <MessageCard icon="sleep" {...nightText.missing} />;
}
