import { NotPossible, type Picture } from '@bonsai/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import type { WaitFor } from '@/components/form/use-preparations';
import { Column } from '@/components/Layout';
import { closeSheet, openSheet, useOverlays } from '@/components/overlay/overlays';
import { showToast } from '@/components/overlay/toast';
import { Meta, Problem, Text } from '@/components/Text';
import { messageOf } from '@/core/format';
import { holdReload } from '@/core/reload-holds';
import { moment } from '@/services/device/moment';
import { openSystemSettings } from '@/services/device/system-settings';
import { AccessDenied, pickPictures, type PictureSource } from '@/services/photos/pick-pictures';
import { currentAccount } from '@/stores/session';

const DENIED = {
  camera:
    'Camera access is turned off for Bonsai Records. Allow it in your settings, or choose from the gallery.',
  gallery: 'Photo access is turned off for Bonsai Records. Allow it in your settings.',
};

interface Props {
  room: number;
  onChosen: (pictures: Picture[]) => unknown;
  /** Is given the work as it starts, since that goes on when the sheet is closed. */
  onStarted?: WaitFor | undefined;
}

/** Hands over the pictures that could be read, and throws if any could not. */
async function prepare(
  source: PictureSource,
  room: number,
  take: Props['onChosen'],
): Promise<void> {
  const release = holdReload();
  try {
    const { photoFiles } = currentAccount();
    const { pictures, problems } = await pickPictures(source, room, photoFiles, moment());
    if (pictures.length > 0) await take(pictures);
    if (problems.length > 0) throw new NotPossible(problems.join('\n'));
  } finally {
    release();
  }
}

function PictureSources({ room, onChosen, onStarted }: Props): ReactNode {
  const [denied, setDenied] = useState<PictureSource>();
  const [problem, setProblem] = useState<string>();
  const [busy, setBusy] = useState(false);

  function pick(source: PictureSource): void {
    if (busy) return;
    setBusy(true);
    setProblem(undefined);
    const { sheet } = useOverlays.getState();
    const isOpen = (): boolean => useOverlays.getState().sheet === sheet;
    const work = prepare(source, room, async (pictures) => {
      await onChosen(pictures);
      if (isOpen()) closeSheet();
    });
    onStarted?.(work);
    void work
      .catch((error: unknown) => {
        if (error instanceof AccessDenied) setDenied(source);
        else if (isOpen()) setProblem(messageOf(error));
        else showToast({ message: messageOf(error), failed: true });
      })
      .then(() => setBusy(false));
  }

  const openSettings = (): void =>
    void openSystemSettings().catch((error) => setProblem(messageOf(error)));
  return (
    <>
      <ChoiceRow icon="photo" label="Take a photo" onPress={() => pick('camera')} />
      <ChoiceRow icon="upload" label="Choose from gallery" onPress={() => pick('gallery')} />
      <Column padded gap="m">
        {denied && <Text role="alert">{DENIED[denied]}</Text>}
        {denied && <Button look="outline" label="Open settings" onPress={openSettings} />}
        {busy && <Meta role="status">Getting the photos ready…</Meta>}
        <Problem>{problem}</Problem>
      </Column>
    </>
  );
}

export function choosePictures(
  room: number,
  onChosen: Props['onChosen'],
  onStarted?: WaitFor,
): void {
  openSheet({
    title: 'Add photos',
    content: <PictureSources room={room} onChosen={onChosen} onStarted={onStarted} />,
  });
}
