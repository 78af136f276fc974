import { addDemoAccount } from '../../scripts/demo/account';
import { makeSample } from '../../scripts/demo/collection';
import { utcToday } from './account';
import type { Phone } from './phone';

/** Walks through every screen, sheet and dialog of the sample collection, and stops at each. */
export async function tour(phone: Phone, server: string, atStop: (name: string) => Promise<void>) {
  async function stop(name: string, ...texts: (string | RegExp)[]) {
    await phone.see(...texts);
    // Sheets slide in, and pictures are decoded, within this time.
    await phone.page.waitForTimeout(450);
    await atStop(name);
  }
  const close = () => phone.tap('Close');

  await phone.page.goto('/');
  await phone.tap('Sign in');
  await stop('sign-in', 'E-mail is required');
  await phone.tap('Sign up');
  await stop('sign-up', 'Create account');
  await phone.back();
  await phone.tap('Forgot your password?');
  await stop('reset', 'Send a code');

  await phone.signIn(await addDemoAccount(server, await makeSample(utcToday())));
  await stop('gardens', 'Conifer bench');
  await phone.tap('Record on Conifer bench');
  await stop('record-sheet', 'Add details');
  await phone.tap('Water');
  await stop('undo', 'Watered · 6 trees');
  await phone.tap('New garden');
  await stop('new-garden', 'Create garden');
  await close();
  await phone.tap('Menu for Conifer bench');
  await stop('garden-menu', 'Move down');
  await phone.choose('Delete');
  await phone.choose(/^Delete 6 trees/);
  await stop('delete-garden', 'cannot be undone');
  await phone.tap('Cancel');

  await phone.home();
  await phone.open('All My Bonsai');
  await stop('trees', 'Azalea 1');
  await phone.tick('Azalea 1');
  await phone.tick('Azalea 2');
  await stop('selecting', '2 trees selected');
  await phone.tap('Move');
  await stop('move', 'Back to where they were');
  await close();
  await phone.tap('Measure');
  await stop('measure', 'Measuring round');
  await phone.back();
  await phone.tap('To-do');
  await stop('todo-form', 'Add to-do');
  await phone.back();
  await phone.tap('Record');
  await phone.tap('Add details');
  await phone.pick('Repot');
  await stop('record-form', 'Pot size');
  await phone.back();
  await phone.tap('Discard');
  await phone.tab('To-dos');
  await stop('garden-todos', 'Check for scale');
  await phone.tab('History');
  await stop('garden-history', 'Watered · 6 trees');
  await phone.open('Watered · 6 trees');
  await stop('batch', 'Repeat today');
  await phone.tap('Add or drop trees');
  await stop('batch-trees', 'Save on 6 trees');

  await phone.home();
  await phone.open('Conifer bench');
  await phone.open('Juniper 1');
  await stop('details', 'Last done');
  await phone.tab('History');
  await stop('history', 'Changed');
  await phone.tab('To-dos');
  await stop('tree-todos', 'Check the wire');
  await phone.tab('Photos');
  await stop('photos');
  await phone.tap('Add photo');
  await stop('add-photo', 'Take a photo');
  await close();
  await phone.tap(phone.button(/^Photo of/).first());
  await stop('photo', 'Set as cover');
  await phone.back();
  await phone.tab('Details');
  await phone.open('Height');
  await stop('growth', 'Juniper 1, now');
  await phone.back();
  await phone.tap('Tree story');
  await stop('story', 'Saved');
  await phone.back();
  await phone.tap('Menu for Juniper 1');
  await phone.choose('Clone');
  await stop('clone', 'Include records');
  await close();
  await phone.tap('Edit');
  await stop('tree-edit', 'Edit bonsai');
  await phone.fill({ 'Height (cm)': '41' });
  await phone.field('Date of the change').scrollIntoViewIfNeeded();
  await stop('log-preview', /height \d+ → 41 cm/);
  await phone.tap('Save');
  await phone.see('Saved Juniper 1');

  await phone.home();
  await phone.tab('Substrates');
  await stop('substrates', 'Conifer mix');
  await phone.open('Broadleaf mix');
  await stop('substrate-edit', '50%');
  await phone.back();
  await phone.tab('Settings');
  await stop('settings', 'Units');
  await phone.open('Unsent changes');
  await stop('unsent', 'Everything is sent');
}
