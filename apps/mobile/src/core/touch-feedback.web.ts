/**
 * Lifting the finger would click on whatever the long-press has just opened, and so close it.
 * A browser has no haptics to give.
 */
export function feelLongPress(): void {
  const swallow = (event: Event): void => event.preventDefault();
  const done = new AbortController();
  document.addEventListener('touchend', swallow, {
    once: true,
    capture: true,
    signal: done.signal,
  });
  document.addEventListener('pointerdown', () => done.abort(), { once: true, capture: true });
}

export function feelSaved(): void {}
