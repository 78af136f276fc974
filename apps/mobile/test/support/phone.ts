import type { ActionSheetIOSOptions } from 'react-native';

export interface Shot {
  width: number;
  height: number;
  mimeType?: string;
  exif?: Record<string, string>;
}

/** All that the stand-ins for the native modules hold. */
function newPhone() {
  return {
    storage: new Map<string, string>(),
    keychain: new Map<string, { value: string; readableWhenLocked: boolean }>(),
    files: new Map<string, Uint8Array>(),
    full: false,
    locked: false,
    connected: true,
    cameraAllowed: true,
    /** What the camera or the gallery hands over next. */
    shots: [] as Shot[],
    /** What the document picker hands over next. */
    document: null as { name: string; bytes: Uint8Array } | null,
    actionSheet: null as { options: ActionSheetIOSOptions; choose(index: number): void } | null,
    dateDialogs: [] as { value: number; maximumDate?: number; answer(result: object): void }[],
  };
}

export const phone = newPhone();

export function takeNewPhone(): void {
  Object.assign(phone, newPhone());
}
