import { askToDiscard } from '../form/ask-to-discard';
import { closeSheet, useOverlays, type Sheet } from './overlays';

let unsaved: Sheet['typed'];

/** A sheet's form reports what it holds, or nothing while it is as it opened. */
export function noteSheetTyping(typed: Sheet['typed']): void {
  unsaved = typed;
}

/** The open sheet as it is now, for opening it again, if something is typed in it. */
export function sheetWithTyping(): Sheet | undefined {
  const { sheet } = useOverlays.getState();
  return sheet && !sheet.closing && unsaved ? { ...sheet, typed: unsaved } : undefined;
}

/** Closes a sheet that the keeper puts away unsaved, after a question if something is typed in it. */
export function dismissSheet(): void {
  if (sheetWithTyping()) askToDiscard(closeSheet);
  else closeSheet();
}
