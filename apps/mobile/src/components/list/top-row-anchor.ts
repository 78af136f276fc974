type KeyOfLine = (line: number) => string | number;

/** Rows that come or go above must not move those in view, but at the top a new row has to be seen. */
export class TopRowAnchor {
  private drawn: { topLine: number; keyOf: KeyOfLine } | undefined;

  /** Is told the first line in view after each render. */
  note(topLine: number | undefined, keyOf: KeyOfLine): void {
    this.drawn = topLine ? { topLine, keyOf } : undefined;
  }

  /** Whether the rows have changed, and the top one is to stay where it is. */
  holds(keyOf: KeyOfLine, count: number, scroller: Element | null): boolean {
    const { drawn } = this;
    if (!drawn || drawn.keyOf === keyOf || !scroller?.scrollTop) return false;
    const keys = Array.from({ length: count }, (_, line) => keyOf(line));
    const line = keys.indexOf(drawn.keyOf(drawn.topLine));
    // A top row that has been sorted elsewhere is not to be followed there.
    return line >= 0 && keys[line + 1] === drawn.keyOf(drawn.topLine + 1);
  }
}
