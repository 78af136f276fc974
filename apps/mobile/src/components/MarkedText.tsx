import { Fragment, type ReactNode } from 'react';
import { Text as PlainText } from 'react-native';
import { themedStyles } from '@/core/theme';

/** Goes inside a `Text`, and marks the stretches that a search found. */
export function MarkedText({
  text,
  ranges,
}: {
  text: string;
  ranges: readonly { start: number; end: number }[];
}): ReactNode {
  const styles = useStyles();
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <PlainText style={styles.mark}>{text.slice(start, end)}</PlainText>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  mark: { color: palette.text, backgroundColor: palette.found, textDecorationLine: 'underline' },
}));
