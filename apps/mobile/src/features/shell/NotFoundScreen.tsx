import type { ReactNode } from 'react';
import { Gone } from '@/components/Gone';

export function NotFoundScreen(): ReactNode {
  return <Gone />;
}
