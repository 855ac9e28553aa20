import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { NightDate } from '@/core/calendar/dates';
import { hasAnyLow } from '@/core/night/night';
import { Chip } from '@/design/components/Chip';
import { flow } from '@/design/layout';
import { coachText } from '@/i18n/catalogue/coach';
import { useAppState, useFormat } from '../shell/appContext';
import { openForNight } from '../shell/navigation';
import { useLoaded } from '../shell/useLoaded';

const SHOWN_AT_FIRST = 2;

/** `dates` are newest first, and there is at least one. */
export function Citations({ dates }: { dates: NightDate[] }): ReactElement {
  const format = useFormat();
  const nights = useAppState((state) => state.nights);
  const [showsAll, setShowsAll] = useState(dates.length <= SHOWN_AT_FIRST + 1);
  const shown = showsAll ? dates : dates.slice(0, SHOWN_AT_FIRST);
  useLoaded({ from: shown[shown.length - 1], to: shown[0] });
  return (
    <View style={flow.wrap}>
      {shown.map((date) => {
        const hadLow = nights.some((night) => night.nightDate === date && hasAnyLow(night));
        const label = coachText.citation(format.date(date, 'short'), hadLow);
        return <Chip key={date} label={label} onPress={() => openForNight('night', date)} />;
      })}
      {!showsAll && (
        <Chip
          label={coachText.moreCitations(dates.length - shown.length)}
          onPress={() => setShowsAll(true)}
        />
      )}
    </View>
  );
}
