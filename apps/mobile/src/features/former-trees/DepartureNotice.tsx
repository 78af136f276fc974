import type { Tree } from '@bonsai/domain';
import type { ReactNode } from 'react';
import { Button } from '@/components/Button';
import { Column, Row } from '@/components/Layout';
import { attempt } from '@/components/overlay/toast';
import { Meta, Text } from '@/components/Text';
import { SPACE, themedStyles } from '@/core/theme';
import { bringBack } from './departure-sheet';
import { departureWords } from './departure-words';

/** Heads the page of a tree that is no longer kept. */
export function DepartureNotice({ tree: { id, departure } }: { tree: Tree }): ReactNode {
  const styles = useStyles();
  if (!departure) return null;
  return (
    <Row gap="s" style={styles.notice}>
      <Column grow>
        <Text kind="strong">{departureWords(departure)}</Text>
        {departure.note !== '' && <Meta numberOfLines={4}>{departure.note}</Meta>}
      </Column>
      <Button
        look="outline"
        label="Bring back"
        onPress={() => attempt(() => bringBack({ treeIds: [id] }))}
      />
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  notice: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s, backgroundColor: palette.inset },
}));
