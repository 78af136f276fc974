import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/Card';
import { Icon, type IconName } from '@/components/icons/Icon';
import { Meta, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { SPACE, type Colour } from '@/core/theme';

interface Props {
  label: string;
  value: string;
  icon?: IconName;
  colour?: Colour;
  /** Takes a whole line, where otherwise two facts share one. */
  wide?: boolean;
  onPress?: () => void;
}

/** One thing that is known about a tree: a quiet label over its value. */
export function Fact({ label, value, icon, colour = 'text', wide, onPress }: Props): ReactNode {
  const style = [styles.fact, wide && styles.wide];
  const content = (
    <>
      {icon && <Icon name={icon} size={22} colour="green" />}
      <View style={styles.words}>
        <Meta>{label}</Meta>
        <Text kind="strong" colour={colour}>
          {value}
        </Text>
      </View>
      {wide && onPress && <Icon name="forward" size={16} colour="secondary" />}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {content}
    </Touchable>
  );
}

export function FactCard({ children }: { children: ReactNode }): ReactNode {
  return <Card style={styles.card}>{children}</Card>;
}

export function SectionHeading({ children, hint }: { children: string; hint?: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text kind="name" level={2}>
        {children}
      </Text>
      {hint && <Meta>{hint}</Meta>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: SPACE.xs },
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    minWidth: '50%',
    maxWidth: '100%',
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.s,
    flexGrow: 1,
  },
  wide: { minWidth: '100%' },
  words: { flexGrow: 1, flexShrink: 1 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACE.m,
    marginHorizontal: SPACE.l,
    marginTop: SPACE.l,
    marginBottom: -SPACE.xs,
  },
});
