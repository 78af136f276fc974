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

/** The build that a reload would give. Where there is a service worker, that is the one that it keeps. */
async function servedBuild(): Promise<string | undefined> {
  return buildOf(await (await fetch('/', { cache: 'no-store' })).text());
}

/** A page that came over plain HTTP has none, and a development server builds none. */
const workers = __DEV__ ? undefined : (navigator as Partial<Navigator>).serviceWorker;

/** Has the service worker fetch the server's build. Until it has all of it, it keeps the last one. */
async function keepNewestBuild(): Promise<void> {
  const registration = await workers?.getRegistration();
  await (registration ? registration.update() : workers?.register('/service-worker.js'));
}

/** Whether a reload would take away text, a selection, a menu or an Undo. */
function isInUse(): boolean {
  const typing = document.activeElement?.matches('input:not([type=checkbox]), textarea');
  return !!typing || isReloadHeld() || !!useToast.getState();
}

/**
 * Keeps the server's build for a start offline, and reloads the page at a quiet moment once there
 * is another. Gives the way to stop.
 */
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

  const fetchBuild = (): void => void keepNewestBuild().catch(() => undefined);
  const ask = (): void => {
    fetchBuild();
    void reloadIfOutdated();
  };
  fetchBuild();
  workers?.addEventListener('controllerchange', () => void reloadIfOutdated(), listening);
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
