import { ask } from '../overlay/overlays';

export function askToDiscard(discard: () => void): void {
  void ask({
    title: 'Discard your changes?',
    message: 'What you entered here has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  }).then((yes) => yes && discard());
}
