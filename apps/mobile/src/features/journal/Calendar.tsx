import { addMonths, DAY_MARKS, monthOf, weeksOf, type Day, type DayMark } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Icon } from '@/components/icons/Icon';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { formatMonth, weekdayLetter } from '@/core/calendar-format';
import { firstWeekday } from '@/core/first-weekday';
import { formatDay, formatNumber } from '@/core/format';
import { RADIUS, SPACE, themedStyles } from '@/core/theme';

const SPOKEN_MARKS = { watering: 'watered', work: 'work done', due: 'to-do due' };

interface DayProps {
  day: Day;
  isChosen: boolean;
  isToday: boolean;
  marks: ReadonlySet<DayMark> | undefined;
  onChoose: (day: Day) => void;
}

function CalendarDay({ day, isChosen, isToday, marks, onChoose }: DayProps): ReactNode {
  const styles = useStyles();
  const own = DAY_MARKS.filter((mark) => marks?.has(mark));
  return (
    <Touchable
      repeatable
      role="radio"
      aria-checked={isChosen}
      aria-label={[formatDay(day), ...own.map((mark) => SPOKEN_MARKS[mark])].join(', ')}
      onPress={() => onChoose(day)}
      style={[styles.cell, isToday && styles.today, isChosen && styles.chosen]}
    >
      <Text kind="figure" maxFontSizeMultiplier={1.6} style={styles.figure}>
        {formatNumber(Number(day.slice(8)))}
      </Text>
      <View style={styles.marks}>
        {own.map((mark) => (
          <View key={mark} style={styles[mark]} />
        ))}
      </View>
    </Touchable>
  );
}

interface Props {
  chosen: Day;
  today: Day;
  marks: ReadonlyMap<Day, ReadonlySet<DayMark>>;
  onChoose: (day: Day) => void;
  onJump: () => void;
}

/** The month of the chosen day. Watering is a dash, other work a dot, and a to-do a ring. */
export function Calendar({ chosen, today, marks, onChoose, onJump }: Props): ReactNode {
  const styles = useStyles();
  const month = monthOf(chosen);
  const weeks = weeksOf(month, firstWeekday());
  const step = (months: number) => () => onChoose(addMonths(chosen, months));
  return (
    <View style={styles.calendar}>
      <Row>
        <IconButton repeatable icon="back" label="Previous month" onPress={step(-1)} />
        <Touchable
          aria-label={`${formatMonth(month)}: choose a year and month`}
          onPress={onJump}
          style={styles.title}
        >
          <Text kind="name" centred style={styles.shrink}>
            {formatMonth(month)}
          </Text>
          <Icon name="down" size={16} colour="secondary" />
        </Touchable>
        <IconButton repeatable icon="forward" label="Next month" onPress={step(1)} />
      </Row>
      <Row aria-hidden>
        {weeks[0]?.map((day, weekday) => (
          <Text key={weekday} kind="chip" colour="secondary" centred style={styles.column}>
            {weekdayLetter(day)}
          </Text>
        ))}
      </Row>
      <View role="radiogroup" aria-label="Day">
        {weeks.map((week, number) => (
          <Row key={number}>
            {week.map((day, weekday) =>
              monthOf(day) === month ? (
                <CalendarDay
                  key={weekday}
                  day={day}
                  isChosen={day === chosen}
                  isToday={day === today}
                  marks={marks.get(day)}
                  onChoose={onChoose}
                />
              ) : (
                <View key={weekday} style={styles.cell} />
              ),
            )}
          </Row>
        ))}
      </View>
    </View>
  );
}

const DOT = 7;

const useStyles = themedStyles((palette) => ({
  calendar: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.s },
  title: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACE.s },
  shrink: { flexShrink: 1 },
  column: { flex: 1 },
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: 'center',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  today: { borderColor: palette.strongBorder },
  chosen: { borderColor: palette.green, backgroundColor: palette.tint },
  figure: { fontSize: 16, lineHeight: 24 },
  marks: { flexDirection: 'row', alignItems: 'center', gap: 3, height: DOT },
  watering: { width: DOT, height: 2, borderRadius: 1, backgroundColor: palette.placeholder },
  work: { width: DOT, height: DOT, borderRadius: DOT, backgroundColor: palette.green },
  due: { width: DOT, height: DOT, borderRadius: DOT, borderWidth: 1.5, borderColor: palette.bark },
}));
