import { addGarden, gardenNameSchema, renameGarden, type Garden } from '@bonsai/domain';
import { closeSheet, openSheet } from '@/components/overlay/overlays';
import { currentCollection } from '@/stores/collection';
import { commit, save } from '../saving/commit';
import { NameForm } from '../fields/NameForm';

function askName(
  title: string,
  garden: Garden | undefined,
  button: string,
  onName: (name: string) => Promise<unknown>,
): void {
  const saveAndClose = async (typed: string): Promise<void> => {
    await onName(typed);
    closeSheet();
  };
  openSheet({
    title,
    content: (
      <NameForm
        schema={gardenNameSchema(currentCollection().gardens, garden?.id)}
        name={garden?.name ?? ''}
        example="Bench A"
        button={button}
        save={saveAndClose}
      />
    ),
  });
}

export function createGarden(onCreated?: (id: string) => void): void {
  askName('New garden', undefined, 'Create garden', async (name) => {
    const { writes } = await save(`Created ${name}`, ({ gardens }, moment) =>
      addGarden(name, gardens, moment),
    );
    onCreated?.(writes[0].row.id);
  });
}

export function askNewName(garden: Garden): void {
  askName('Rename garden', garden, 'Rename', (name) =>
    commit(`Renamed to ${name}`, () => renameGarden(garden, name)),
  );
}
