import { DAY_MS, DURATIONS } from '@taxi-request/common';
import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/button';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { layout } from '@/design/layout';
import { colours, radius, space } from '@/design/tokens';
import { isLargeText } from '@/design/typography';
import { useFormat } from '@/i18n/format';

const DAYS_PER_WEEK = 7;
const LAST_WEEK = Math.floor(DURATIONS.previewAheadMs / DAY_MS / DAYS_PER_WEEK) - 1;
const HOURS = Array.from({ length: 24 }, (_, hour) => `${String(hour).padStart(2, '0')}:00`);

/** Seven days at a time, from `today` on. Days are `2027-01-14`. */
export function DayChoice({ today, value, onChange }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [week, setWeek] = useState(0);
  const days = Array.from({ length: DAYS_PER_WEEK }, (_, index) =>
    dayjs(today)
      .add(week * DAYS_PER_WEEK + index, 'day')
      .format('YYYY-MM-DD'),
  );

  return (
    <View>
      <View style={styles.cells}>
        <Text variant="strong" style={layout.fill}>
          {format.month(days[0])}
        </Text>
        <IconButton
          plain
          icon={ChevronLeft}
          label={t('quote.otherTime.earlier')}
          disabled={week === 0}
          onPress={() => setWeek(week - 1)}
        />
        <IconButton
          plain
          icon={ChevronRight}
          label={t('quote.otherTime.later')}
          disabled={week === LAST_WEEK}
          onPress={() => setWeek(week + 1)}
        />
      </View>
      <View role="radiogroup" aria-label={t('quote.otherTime.day')} style={styles.cells}>
        {days.map((day) => (
          <Cell
            key={day}
            label={format.day(day)}
            lines={[format.weekday(day), dayjs(day).date()]}
            chosen={day === value}
            onPress={() => onChange(day)}
            style={styles.day}
          />
        ))}
      </View>
    </View>
  );
}

export function HourChoice({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('quote.otherTime.time')}
      style={[styles.cells, styles.hours]}
    >
      {HOURS.map((time) => (
        <Cell
          key={time}
          label={time}
          lines={[time]}
          chosen={time === value}
          onPress={() => onChange(time)}
          style={styles.hour}
        />
      ))}
    </View>
  );
}

function Cell({ label, lines, chosen, style, ...props }) {
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={chosen}
      style={[styles.cell, style, chosen && styles.chosen]}
      {...props}
    >
      {lines.map((line) => (
        <Text key={line} variant="compact" tone={chosen ? 'page' : 'soft'} figures>
          {line}
        </Text>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', alignItems: 'center' },
  hours: {
    flexWrap: 'wrap',
    paddingTop: space.xs,
    borderTopWidth: 1,
    borderColor: colours.hairline,
  },
  cell: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.sm },
  day: { flex: 1, gap: space.xxs, paddingVertical: space.xs },
  hour: { width: isLargeText ? '25%' : '16.66%' },
  chosen: { backgroundColor: colours.accent },
});
