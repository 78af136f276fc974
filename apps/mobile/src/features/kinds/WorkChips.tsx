import { detailTexts, pottingTexts, type TreeRecord } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { Row } from '@/components/Layout';
import { Text } from '@/components/Text';
import { RADIUS, SPACE, themedStyles } from '@/core/theme';
import { useFormats } from '@/stores/formats';

/** The pot, mix and details of one record, or those that all the records of a batch share. */
export function WorkChips({ records }: { records: readonly TreeRecord[] }): ReactNode {
  const styles = useStyles();
  const formats = useFormats();
  const [first] = records;
  const texts = first ? [...pottingTexts(records, formats), ...detailTexts(first)] : [];
  if (texts.length === 0) return null;
  return (
    <Row gap="xs" wrap style={styles.chips}>
      {texts.map((text, index) => (
        <Text key={index} kind="chip" style={styles.chip}>
          {text}
        </Text>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  chips: { paddingVertical: SPACE.xs },
  chip: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.s,
    paddingVertical: 2,
    borderRadius: RADIUS.chip,
    backgroundColor: palette.tint,
  },
}));
