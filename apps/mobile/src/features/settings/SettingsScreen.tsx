import { changeSettings, HIDEABLE_PROPERTIES, showProperty, type Settings } from '@bonsai/domain';
import { Mutex } from 'async-mutex';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { ChoiceChips } from '@/components/ChoiceChips';
import { Group, GroupRow, Toggle } from '@/components/Group';
import { attempt } from '@/components/overlay/toast';
import { Screen } from '@/components/Screen';
import { SPACE } from '@/core/theme';
import { CAN_CHOOSE_SERVER } from '@/services/device/server-address';
import { useCollection } from '@/stores/collection';
import { useSession } from '@/stores/session';
import { useWaitingPhotos } from '@/stores/waiting-photos';
import {
  openExport,
  openImport,
  openKinds,
  openServerAddress,
  openUnsent,
} from '../navigation/destinations';
import { save, type MakeWrites } from '../saving/commit';
import { confirmDeleteAccount, confirmSignOut } from './leave-account';
import { OwnProperties } from './OwnProperties';

const UNITS = (['cm', 'in'] as const).map((units) => [units, units] as const);

// The shown properties are one list, so each toggle has to start from the last one's result.
const inTurn = new Mutex();
const apply = (change: MakeWrites): void =>
  attempt(() => inTurn.runExclusive(() => save('Settings', change)));
const set = (values: Partial<Settings>): void => apply(() => changeSettings(values));

export function SettingsScreen(): ReactNode {
  const settings = useCollection((view) => view.settings);
  const photos = useWaitingPhotos()?.length ?? 0;
  const unsent = useCollection((view) => view.unsent.length) + photos;
  const { email, server } = useSession();
  return (
    <Screen title="Settings" place="tab">
      <ScrollView contentContainerStyle={{ paddingBottom: SPACE.xl }}>
        <Group heading="General">
          <Toggle
            label="Show All My Bonsai"
            hint="One garden that covers every tree"
            on={settings.showAllGarden}
            onChange={(showAllGarden) => set({ showAllGarden })}
          />
          <Toggle
            label="Log property changes"
            hint="Each edit goes into the tree’s history"
            on={settings.logPropertyChanges}
            onChange={(logPropertyChanges) => set({ logPropertyChanges })}
          />
          <GroupRow label="Units">
            <ChoiceChips
              label="Units"
              choices={UNITS}
              chosen={settings.units}
              onChoose={(units) => set({ units })}
            />
          </GroupRow>
          <GroupRow label="Kinds of work" onPress={openKinds} />
        </Group>
        <Group heading="Shown on a bonsai">
          {HIDEABLE_PROPERTIES.map(({ key, label }) => (
            <Toggle
              key={key}
              label={label}
              on={settings.visibleProperties.includes(key)}
              onChange={(shown) => apply((view) => showProperty(key, shown, view.settings))}
            />
          ))}
        </Group>
        <OwnProperties />
        <Group heading="Your data">
          <GroupRow label="Import a spreadsheet" onPress={openImport} />
          <GroupRow label="Export everything" onPress={openExport} />
        </Group>
        <Group heading="Account">
          <GroupRow label="E-mail" value={email} />
          <GroupRow
            label="Server"
            value={server}
            onPress={CAN_CHOOSE_SERVER ? openServerAddress : undefined}
          />
          <GroupRow
            label="Unsent changes"
            value={unsent > 0 ? `${unsent}` : 'None'}
            onPress={openUnsent}
          />
          <GroupRow label="Sign out" onPress={() => attempt(confirmSignOut)} />
          <GroupRow
            label="Delete account"
            colour="danger"
            onPress={() => attempt(confirmDeleteAccount)}
          />
        </Group>
      </ScrollView>
    </Screen>
  );
}
