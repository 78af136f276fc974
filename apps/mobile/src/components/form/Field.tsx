import type { ReactNode } from 'react';
import { Column } from '../Layout';
import { Problem, Text } from '../Text';

interface Props {
  label: string;
  problem?: string | undefined;
  children: ReactNode;
}

export function Field({ label, problem, children }: Props): ReactNode {
  return (
    <Column gap="xs">
      <Text kind="label" colour="secondary">
        {label}
      </Text>
      {children}
      <Problem>{problem}</Problem>
    </Column>
  );
}
