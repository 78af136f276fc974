import type { ReactNode } from 'react';
import { ActionSheetIOS, Keyboard, Platform } from 'react-native';
import { create } from 'zustand';

export interface Sheet {
  title: string;
  /** Stands beside the title. */
  headerButton?: ReactNode;
  content: ReactNode;
  /** Stays at the bottom while the content scrolls. */
  footer?: ReactNode;
  /** The content above a footer has been scrolled to within a screenful of its end. */
  onNearEnd?: (() => void) | undefined;
  /** What its form held, when it is opened again after a sign-in. */
  typed?: Record<string, unknown>;
}

export interface Question {
  title: string;
  message: string;
  /** The button that goes ahead. */
  confirm: string;
  cancel?: string;
  harmless?: boolean;
  /** A gentler way, which is offered first. Taking it answers no. */
  instead?: { label: string; onPress: () => void } | undefined;
}

export interface MenuItem {
  label: string;
  onPress: () => unknown;
  destructive?: boolean;
}

export interface Menu {
  title: string;
  items: MenuItem[];
}

interface Overlays {
  sheet: (Sheet & { key: number; closing: boolean }) | null;
  dialog: (Question & { answer: (yes: boolean) => void }) | null;
  menu: Menu | null;
}

/** What lies over the screens. `OverlayHost` draws it. */
export const useOverlays = create<Overlays>(() => ({ sheet: null, dialog: null, menu: null }));

let sheetsOpened = 0;

export function openSheet(sheet: Sheet): void {
  Keyboard.dismiss();
  useOverlays.setState({ sheet: { ...sheet, key: ++sheetsOpened, closing: false } });
}

/** Tells whether it was still open, so that a sheet that is already closing takes no second choice. */
export function closeSheet(): boolean {
  const { sheet } = useOverlays.getState();
  if (!sheet || sheet.closing) return false;
  Keyboard.dismiss();
  useOverlays.setState({ sheet: { ...sheet, closing: true } });
  return true;
}

export function openMenu(title: string, items: (MenuItem | false | undefined)[]): void {
  if (useOverlays.getState().menu) return;
  Keyboard.dismiss();
  useOverlays.setState({ menu: { title, items: items.filter((item) => !!item) } });
}

/** Closes the menu with nothing chosen, and answers the question with no. */
export function dismissMenuAndDialog(): void {
  const { menu, dialog } = useOverlays.getState();
  dialog?.answer(false);
  if (!menu) return;
  if (Platform.OS === 'ios') ActionSheetIOS.dismissActionSheet();
  useOverlays.setState({ menu: null });
}

/** Takes away all that lies over the screens, at once and with nothing chosen. */
export function dropOverlays(): void {
  dismissMenuAndDialog();
  useOverlays.setState({ sheet: null });
}

export function ask(question: Question): Promise<boolean> {
  return new Promise((resolve) => {
    const answer = (yes: boolean): void => {
      useOverlays.setState({ dialog: null });
      resolve(yes);
    };
    Keyboard.dismiss();
    useOverlays.setState({ dialog: { ...question, answer } });
  });
}
