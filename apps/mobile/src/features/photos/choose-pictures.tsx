import type { Picture } from '@bonsai/domain';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/Button';
import { ChoiceRow } from '@/components/ChoiceRow';
import { Column } from '@/components/Layout';
import { closeSheet, openSheet } from '@/components/overlay/overlays';
import { attempt, showToast } from '@/components/overlay/toast';
import { Meta, Problem, Text } from '@/components/Text';
import { messageOf } from '@/core/format';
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
}

function PictureSources({ room, onChosen }: Props): ReactNode {
  const [denied, setDenied] = useState<PictureSource>();
  const [problem, setProblem] = useState<string>();
  const [busy, setBusy] = useState(false);

  async function pick(source: PictureSource): Promise<void> {
    if (busy) return;
    setBusy(true);
    setProblem(undefined);
    try {
      const { photoFiles } = currentAccount();
      const { pictures, problems } = await pickPictures(source, room, photoFiles, moment());
      if (pictures.length === 0) {
        setProblem(problems.join('\n'));
      } else {
        await onChosen(pictures);
        closeSheet();
        if (problems.length > 0) showToast({ message: problems.join('\n'), failed: true });
      }
    } catch (error) {
      if (error instanceof AccessDenied) setDenied(source);
      else setProblem(messageOf(error));
    }
    setBusy(false);
  }

  const openSettings = (): void =>
    void openSystemSettings().catch((error) => setProblem(messageOf(error)));
  return (
    <>
      <ChoiceRow icon="photo" label="Take a photo" onPress={() => attempt(() => pick('camera'))} />
      <ChoiceRow
        icon="upload"
        label="Choose from gallery"
        onPress={() => attempt(() => pick('gallery'))}
      />
      <Column padded gap="m">
        {denied && <Text role="alert">{DENIED[denied]}</Text>}
        {denied && <Button look="outline" label="Open settings" onPress={openSettings} />}
        {busy && <Meta role="status">Getting the photos ready…</Meta>}
        <Problem>{problem}</Problem>
      </Column>
    </>
  );
}

export function choosePictures(room: number, onChosen: Props['onChosen']): void {
  openSheet({ title: 'Add photos', content: <PictureSources room={room} onChosen={onChosen} /> });
}
