import { joinPages, type SyncPage, type SyncQuery } from '@bonsai/domain';
import type { Api } from '../api/api';
import { STORED_SIZES } from '../storage/storage';

/** On a slow link, pages are stored this soon, so that progress shows and a kill repeats little. */
const LONGEST_GATHERING_MS = 5000;

interface Gathered {
  page: SyncPage;
  /** The reply that could not be joined to it, as it failed or tells of a restore. */
  following?: Promise<SyncPage>;
}

/**
 * Fetches the pages of a long sync while earlier ones are being stored, and hands several over as
 * one. A page has a few rows of every tree, so storing each alone rewrites every chunk many times.
 */
export class PageFetcher {
  private ahead: { token: string; gathered: Promise<Gathered> } | undefined;

  constructor(private readonly api: Api) {}

  /** The first page comes alone, with nothing fetched beside it, so that the gardens show at once. */
  async fetch(query: SyncQuery): Promise<SyncPage> {
    if (!query.page) return this.api.sync(query);
    const { page, following } = await (this.ahead?.token === query.page
      ? this.ahead.gathered
      : this.begin(query, query.page, this.api.sync(query)));
    this.stop();
    if (page.next && !page.lost) {
      // A failure is reported when its turn comes, if it does.
      this.begin(query, page.next, following ?? this.after(query, page)).catch(() => undefined);
    }
    return page;
  }

  /** Drops what was fetched ahead. */
  stop(): void {
    this.ahead = undefined;
  }

  private begin(query: SyncQuery, token: string, first: Promise<SyncPage>): Promise<Gathered> {
    this.ahead = { token, gathered: this.gather(query, token, first) };
    return this.ahead.gathered;
  }

  private after(query: SyncQuery, { next, cursor }: SyncPage): Promise<SyncPage> {
    return this.api.sync({ ...query, page: next, seen: cursor });
  }

  private async gather(
    query: SyncQuery,
    token: string,
    first: Promise<SyncPage>,
  ): Promise<Gathered> {
    const deadline = performance.now() + LONGEST_GATHERING_MS;
    let page = await first;
    for (let count = 1; count < STORED_SIZES.pagesAtOnce; count++) {
      if (!page.next || page.lost || this.ahead?.token !== token) break;
      if (performance.now() > deadline) break;
      const following = this.after(query, page);
      const reply = await following.catch(() => undefined);
      if (!reply || reply.lost || reply.epoch !== page.epoch) return { page, following };
      page = joinPages(page, reply);
    }
    return { page };
  }
}
