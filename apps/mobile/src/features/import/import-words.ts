import type { ImportPlan, ImportUndo } from '@bonsai/domain/importing';
import type { Question } from '@/components/overlay/overlays';
import { count } from '@/core/format';
import type { PastImport } from '@/services/sheets/importer';

const MOST_NAMES = 8;

export function someNames(names: readonly string[]): string {
  const more = names.length - MOST_NAMES;
  return names.slice(0, MOST_NAMES).join(', ') + (more > 0 ? ` and ${count(more, 'other')}` : '');
}

function treesAndRecords(trees: number, records: number): string {
  const parts = [trees > 0 && count(trees, 'tree'), records > 0 && count(records, 'record')];
  return parts.filter(Boolean).join(' and ');
}

/** "80 trees", or "2 trees and 640 records". */
export function countsOf({ made }: ImportPlan): string {
  return treesAndRecords(made.bonsai.length, made.records.length);
}

export function sparedText({ spared }: ImportUndo): string {
  if (spared.length === 0) return '';
  const names = someNames(spared.map(({ name }) => name));
  return `Kept for what was added since: ${names}.`;
}

export function undoQuestion({ source }: PastImport, undo: ImportUndo): Question {
  const what = treesAndRecords(undo.trees, undo.records) || 'what it made and nothing uses';
  return {
    title: `Undo the import of ${source}?`,
    message: `This deletes ${what}. ${sparedText(undo)}`.trim(),
    confirm: 'Undo the import',
  };
}
