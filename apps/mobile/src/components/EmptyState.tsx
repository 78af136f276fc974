import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/core/theme';
import { Button, type Action } from './Button';
import { Drawing } from './icons/Drawing';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  heading: string;
  line: string;
  action?: Action | undefined;
  otherAction?: Action;
}

export function EmptyState({ heading, line, action, otherAction }: Props): ReactNode {
  return (
    <Column gap="l" style={styles.empty}>
      <Drawing size={112} />
      <Column gap="xs">
        <Text kind="title" level={2} centred>
          {heading}
        </Text>
        <Text colour="secondary" centred>
          {line}
        </Text>
      </Column>
      {action && <Button {...action} />}
      {otherAction && <Button look="plain" {...otherAction} />}
    </Column>
  );
}

const styles = StyleSheet.create({ empty: { alignItems: 'center', padding: SPACE.xxl } });
