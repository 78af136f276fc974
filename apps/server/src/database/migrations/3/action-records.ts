import type { Scope } from '../../database';
import { addColumns } from '../change-tables';

export function actionRecords(scope: Scope): Promise<void> {
  return addColumns(scope, 'records', ['"completionId" text']);
}
