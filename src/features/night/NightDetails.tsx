import type { ReactElement } from 'react';
import type { NightAnalysis } from '@/core/night/night';
import { Card } from '@/design/components/Card';
import { Columns } from '@/design/components/Columns';
import { LinkRow } from '@/design/components/Rows';
import { hoursText } from '@/i18n/catalogue/night';
import { windowLine, windowSource } from '@/i18n/catalogue/nightStory';
import { useFormat } from '../shell/appContext';
import { openForNight } from '../shell/navigation';
import { FigureCards } from './FigureCards';
import { NightActions } from './NightActions';
import { ResultCard } from './ResultCard';

/** One night's page, on Today or on its own. */
export function NightDetails({ night }: { night: NightAnalysis }): ReactElement {
  const format = useFormat();
  return (
    <Columns
      first={<ResultCard night={night} />}
      second={
        <>
          <FigureCards night={night} />
          <NightActions night={night} />
          <Card order={3}>
            <LinkRow
              icon="sleep"
              end="edit"
              title={hoursText.sleep(windowLine(night, format))}
              detail={windowSource(night)}
              onPress={() => openForNight('hours', night.nightDate)}
            />
          </Card>
        </>
      }
    />
  );
}
