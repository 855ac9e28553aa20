import type { ReactElement } from 'react';
import type { NightAnalysis } from '@/core/night/night';
import { Card } from '@/design/components/Card';
import { Columns } from '@/design/components/Columns';
import { LinkRow } from '@/design/components/Rows';
import { useLayout } from '@/design/layout';
import { hoursText } from '@/i18n/catalogue/night';
import { windowLine, windowSource } from '@/i18n/catalogue/nightStory';
import { useFormat } from '../shell/appContext';
import { openForNight } from '../shell/navigation';
import { FigureCards } from './FigureCards';
import { NightActions } from './NightActions';
import { NightJournal } from './NightJournal';
import { ResultCard } from './ResultCard';

/** One night's page, on Today or on its own. */
export function NightDetails({ night }: { night: NightAnalysis }): ReactElement {
  const format = useFormat();
  const { isTablet, isTall } = useLayout();
  const result = <ResultCard night={night} />;
  const figures = <FigureCards night={night} />;
  const actions = <NightActions night={night} />;
  const rest = (
    <>
      {/* On a tablet the actions can lie on the sky, where their labels need a card behind them. */}
      {isTablet ? <Card order={2}>{actions}</Card> : actions}
      <Card order={3}>
        <NightJournal date={night.nightDate} />
        <LinkRow
          icon="sleep"
          end="edit"
          title={hoursText.sleep(windowLine(night, format))}
          detail={windowSource(night)}
          onPress={() => openForNight('hours', night.nightDate)}
        />
      </Card>
    </>
  );
  if (!isTall)
    return (
      <Columns
        first={result}
        second={
          <>
            {figures}
            {rest}
          </>
        }
      />
    );
  return (
    <>
      {result}
      <Columns first={figures} second={rest} />
    </>
  );
}
