import { mergeStory } from '@bonsai/domain';
import { Mutex } from 'async-mutex';

export interface StoryStore {
  /** The story as the collection shows it now. */
  read(): string | undefined;
  write(story: string, base: string): Promise<unknown>;
}

export interface UnsavedStory {
  text: string;
  base: string;
}

/** The text being typed, and the base that both this editor and the server merge from. */
export class StoryDraft {
  text: string;
  private base: string;
  private readonly saving = new Mutex();

  constructor(
    private readonly store: StoryStore,
    private readonly onMerged: (before: string, after: string) => void,
  ) {
    this.text = this.base = store.read() ?? '';
  }

  get unsaved(): UnsavedStory | undefined {
    const { text, base } = this;
    return text === base ? undefined : { text, base };
  }

  /** Takes up what an earlier editor could not save, along with what has been written since. */
  restore({ text, base }: UnsavedStory): void {
    this.text = mergeStory(base, this.text, text);
  }

  discard(): void {
    this.text = this.base;
  }

  type(text: string): void {
    this.text = text;
  }

  async save(): Promise<void> {
    await this.saving.runExclusive(async () => {
      const { text } = this;
      await this.store.write(text, this.base);
      this.base = text;
    });
    this.takeIn();
  }

  /** Merges in what another device wrote. During a save the stored story lacks it, so that waits. */
  takeIn(): void {
    const stored = this.store.read() ?? this.base;
    if (this.saving.isLocked() || stored === this.base) return;
    const before = this.text;
    this.text = mergeStory(this.base, stored, before);
    this.base = stored;
    this.onMerged(before, this.text);
  }
}
