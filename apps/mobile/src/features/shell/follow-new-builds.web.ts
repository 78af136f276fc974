import { useOverlays } from '@/components/overlay/overlays';
import { useToast } from '@/components/overlay/toast';
import { isReloadHeld } from '@/core/reload-holds';

const ASK_EVERY_MS = 5 * 60_000;
const QUIET_MS = 3000;
const RELOADED_FOR = 'reloaded-for-build';
const SIGNS_OF_USE = ['pointerdown', 'keydown', 'wheel'];

/** A page names its script by the hash of its content. A proxy's error page names none. */
function buildOf(html: string): string | undefined {
  return /\/entry-([0-9a-f]+)\.js/.exec(html)?.[1];
}

async function servedBuild(): Promise<string | undefined> {
  return buildOf(await (await fetch('/', { cache: 'no-store' })).text());
}

/** Whether a reload would take away text, a selection, a menu or an Undo. */
function isInUse(): boolean {
  const typing = document.activeElement?.matches('input:not([type=checkbox]), textarea');
  return !!typing || isReloadHeld() || !!useOverlays.getState().menu || !!useToast.getState();
}

/** Reloads the page at a quiet moment once the server has another build. Gives the way to stop. */
export function followNewBuilds(): () => void {
  const running = buildOf([...document.scripts].map(({ src }) => src).join());
  const stopped = new AbortController();
  const listening = { signal: stopped.signal, capture: true, passive: true };
  let waiting: ReturnType<typeof setTimeout> | undefined;
  let outdated = false;

  async function reloadIfOutdated(): Promise<void> {
    // Asked afresh each time, since a reload with the server out of reach would leave no page.
    const served = await servedBuild().catch(() => undefined);
    const wasOutdated = outdated;
    // Once for each build, or a cache that keeps giving the old page would make it go round.
    outdated = !!served && served !== running && served !== sessionStorage.getItem(RELOADED_FOR);
    if (!served || !outdated || waiting) return;
    if (!wasOutdated || isInUse()) return awaitQuiet();
    sessionStorage.setItem(RELOADED_FOR, served);
    location.reload();
  }

  function awaitQuiet(): void {
    clearTimeout(waiting);
    waiting = setTimeout(() => {
      waiting = undefined;
      if (isInUse()) awaitQuiet();
      else void reloadIfOutdated();
    }, QUIET_MS);
  }

  const ask = (): void => void reloadIfOutdated();
  const asking = setInterval(ask, ASK_EVERY_MS);
  addEventListener('online', ask, listening);
  addEventListener('visibilitychange', ask, listening);
  for (const sign of SIGNS_OF_USE)
    addEventListener(sign, () => outdated && awaitQuiet(), listening);
  return () => {
    stopped.abort();
    clearInterval(asking);
    clearTimeout(waiting);
  };
}
