import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isWithin, type NightDate } from '@/core/calendar/dates';
import { monthOf, weekdaysFrom, weeksOf } from '@/core/calendar/month';
import { RoundButton } from '@/design/components/Button';
import { Card } from '@/design/components/Card';
import { Text } from '@/design/components/Text';
import { flow } from '@/design/layout';
import { trendsText } from '@/i18n/catalogue/trends';
import { useAppState, useFormat, useUnhurried } from '../shell/appContext';
import { useLoaded } from '../shell/useLoaded';
import { CalendarDay, LowRingSample } from './CalendarDay';
import { ClassLegend } from './ClassLegend';

export function CalendarCard({ latest }: { latest: NightDate }): ReactElement {
  const format = useFormat();
  const [turnedTo, setTurnedTo] = useState<NightDate>();
  const month = monthOf(turnedTo ?? latest);
  const loaded = useLoaded(month);
  const nights = useUnhurried((state) =>
    state.nights.filter((night) => isWithin(night.nightDate, month)),
  );
  // The buttons pass over months with nothing stored.
  const earlier = useAppState((state) => state.storedDates.findLast((date) => date < month.from));
  const later = useAppState(({ storedDates, today }) =>
    storedDates.find((date) => date > month.to && date <= today),
  );
  const { firstWeekday } = format.locale;
  const text = trendsText.calendar;

  return (
    <Card icon="calendar" title={text.title}>
      <View style={flow.row}>
        <RoundButton
          icon="previous"
          label={text.previous}
          disabled={!earlier}
          onPress={() => setTurnedTo(earlier)}
        />
        <Text strong centred aria-live="polite" style={flow.fill}>
          {format.date(month.from, 'month')}
        </Text>
        <RoundButton
          icon="next"
          label={text.next}
          disabled={!later}
          onPress={() => setTurnedTo(later)}
        />
      </View>
      <View style={styles.grid}>
        <View aria-hidden style={[flow.row, styles.grid]}>
          {weekdaysFrom(firstWeekday).map((weekday) => (
            <Text key={weekday} size="caption" centred style={flow.fill}>
              {format.weekday(weekday, 'weekdayLetter')}
            </Text>
          ))}
        </View>
        {weeksOf(month, firstWeekday).map((week, row) => (
          <View key={row} style={[flow.row, styles.grid]}>
            {week.map((date, column) => (
              <CalendarDay
                key={column}
                date={date}
                night={nights.find((night) => night.nightDate === date)}
                format={format}
              />
            ))}
          </View>
        ))}
      </View>
      {nights.length > 0 && (
        <ClassLegend
          nights={nights}
          drawnAs="mark"
          more={[{ name: text.low, sample: <LowRingSample /> }]}
        />
      )}
      {nights.length === 0 && loaded && <Text ink="muted">{text.empty}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({ grid: { gap: 3 } });
