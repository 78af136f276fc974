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
import { useInterruptedChoice } from './use-interrupted-choice';

const DENIED = {
  camera:
    'Camera access is turned off for Bonsai Records. Allow it in your settings, or choose from the gallery.',
  gallery: 'Photo access is turned off for Bonsai Records. Allow it in your settings.',
};

type Take = (pictures: Picture[]) => unknown;

interface Props {
  /** Gets pictures from the source, and calls `onTaken` once they are handed over. */
  choose: (source: PictureSource, onTaken: () => void) => Promise<void>;
}

/** Hands over the pictures that could be read, and throws if any could not. */
async function prepare(
  source: PictureSource | 'interrupted',
  room: number,
  take: Take,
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

function PictureSources({ choose }: Props): ReactNode {
  const [denied, setDenied] = useState<PictureSource>();
  const [problem, setProblem] = useState<string>();
  const [busy, setBusy] = useState(false);

  function pick(source: PictureSource): void {
    if (busy) return;
    setBusy(true);
    setProblem(undefined);
    const { sheet } = useOverlays.getState();
    const isOpen = (): boolean => useOverlays.getState().sheet === sheet;
    void choose(source, () => isOpen() && closeSheet())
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

/**
 * Gives the function that opens the sheet of sources. `onStarted` is given the work as it starts,
 * since that goes on when the sheet is closed.
 */
export function useChoosePictures(room: number, onChosen: Take, onStarted?: WaitFor): () => void {
  const whileAway = useInterruptedChoice(() => {
    const work = prepare('interrupted', room, onChosen);
    onStarted?.(work);
    return work;
  });
  const choose: Props['choose'] = (source, onTaken) => {
    const work = whileAway(() =>
      prepare(source, room, async (pictures) => {
        await onChosen(pictures);
        onTaken();
      }),
    );
    onStarted?.(work);
    return work;
  };
  return () => openSheet({ title: 'Add photos', content: <PictureSources choose={choose} /> });
}
