import { mergeStory } from '@bonsai/domain';
import { Mutex } from 'async-mutex';

export interface StoryStore {
  /** The story as the collection shows it now. */
  read(): string | undefined;
  write(story: string, base: string): Promise<unknown>;
}

/** The text being typed, and the base that both this editor and the server merge from. */
export class StoryDraft {
  text: string;
  private base: string;
  private readonly saving = new Mutex();

  constructor(
    private readonly store: StoryStore,
    private readonly onMerged: (text: string) => void,
  ) {
    this.text = this.base = store.read() ?? '';
  }

  get unsaved(): boolean {
    return this.text !== this.base;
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
    this.text = mergeStory(this.base, stored, this.text);
    this.base = stored;
    this.onMerged(this.text);
  }
}
