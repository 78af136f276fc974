import type { ImportPlan, ImportUndo } from '@bonsai/domain/importing';
import type { Question } from '@/components/overlay/overlays';
import { count, countList, firstNames } from '@/core/format';
import type { PastImport } from '@/services/sheets/past-imports';

const MOST_NAMES = 8;

export function someNames(names: readonly string[]): string {
  return firstNames(names, MOST_NAMES);
}

/** "80 trees", or "2 trees and 640 records". */
export function countsOf({ made }: ImportPlan): string {
  return countList({ tree: made.bonsai.length, record: made.records.length });
}

export function alreadyHereText({ namesHere, areFromLog }: ImportPlan): string {
  const stays = 'What is here stays as it is.';
  if (namesHere.length === 0) return stays;
  const advice = areFromLog
    ? 'A log added them by name alone. To fill them in, undo that log, and import this list before it.'
    : 'If a row is another tree, give it another name in the sheet, and no Tree ID.';
  return `${someNames(namesHere)}. ${stays} ${advice}`;
}

export function sparedText({ spared, sparedRecords }: ImportUndo): string {
  const names = someNames(spared.map(({ name }) => name));
  const texts = [
    spared.length > 0 && `Kept for what was added since: ${names}.`,
    sparedRecords > 0 && `${count(sparedRecords, 'edited record is', 'edited records are')} kept.`,
  ];
  return texts.filter(Boolean).join(' ');
}

export function undoQuestion({ source }: PastImport, undo: ImportUndo): Question {
  const what =
    countList({ tree: undo.trees, record: undo.records }) || 'what it made and nothing uses';
  return {
    title: `Undo the import of ${source}?`,
    message: `This deletes ${what}. ${sparedText(undo)}`.trim(),
    confirm: 'Undo the import',
  };
}
