import { dayFromParts, monthOf, yearOf, type Month } from '@bonsai/domain';
import { useState, type ReactNode } from 'react';
import { ChoiceChips } from '@/components/ChoiceChips';
import { Column, Row } from '@/components/Layout';
import { closeSheet, openSheet } from '@/components/overlay/overlays';
import { attempt } from '@/components/overlay/toast';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { shortMonthName } from '@/core/calendar-format';
import { RADIUS, SPACE, themedStyles } from '@/core/theme';
import { readMonths } from '@/stores/history';

interface Props {
  shown: Month;
  /** The years to offer. That of `shown` is always among them. */
  years: readonly (string | number)[];
  onPick: (month: Month) => void;
}

function MonthPicker({ shown, years, onPick }: Props): ReactNode {
  const styles = useStyles();
  const [year, setYear] = useState(yearOf(shown));
  const offered = [...new Set([...years.map(Number), yearOf(shown)])].sort((a, b) => b - a);
  const months = Array.from({ length: 12 }, (_, at) => monthOf(dayFromParts(year, at + 1, 1)));
  return (
    <Column gap="m" style={styles.picker}>
      <ChoiceChips
        label="Year"
        choices={offered.map((each) => [each, `${each}`] as const)}
        chosen={year}
        onChoose={setYear}
      />
      <Row wrap gap="s">
        {months.map((month) => (
          <Touchable
            key={month}
            onPress={() => closeSheet() && onPick(month)}
            style={[styles.month, month === shown && styles.shown]}
          >
            <Text kind="strong" centred>
              {shortMonthName(month)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </Column>
  );
}

/** Offers the years that have records besides `years`. It may open before the list is read. */
export function pickMonth(treeIds: readonly string[], { years, ...props }: Props): void {
  attempt(async () => {
    const stored = await readMonths({ treeIds, limit: 0 });
    const content = <MonthPicker {...props} years={[...stored.years, ...years]} />;
    openSheet({ title: 'Go to a month', content });
  });
}

const useStyles = themedStyles((palette) => ({
  picker: { paddingHorizontal: SPACE.l },
  month: {
    flexGrow: 1,
    flexBasis: '22%',
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
  shown: { borderColor: palette.green, backgroundColor: palette.tint },
}));
