import type { ReactNode } from 'react';
import { Column, Row } from '@/components/Layout';
import { Meta, Text } from '@/components/Text';
import { SIZE, SPACE, themedStyles, type Colour } from '@/core/theme';

interface Props {
  label: string;
  note: string;
  colour?: Colour;
  children?: ReactNode;
}

/** A row of a `Group` with a quiet second line. */
export function NoteRow({ label, note, colour = 'text', children }: Props): ReactNode {
  return (
    <Row gap="s" style={useStyles().row}>
      <Column grow>
        <Text colour={colour}>{label}</Text>
        {!!note && <Meta>{note}</Meta>}
      </Column>
      {children}
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
  },
}));
