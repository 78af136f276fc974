import { caretAfterChange } from '@bonsai/domain';
import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

interface Selection {
  start: number;
  end: number;
}

interface Caret {
  inputProps: Pick<TextInputProps, 'selection' | 'onSelectionChange'>;
  /** Keeps the caret on its words when the text is replaced, which would send it to the end. */
  follow: (before: string, after: string) => void;
  /** Leaves the caret to the keeper again. */
  release: () => void;
}

export function useCaret(): Caret {
  const last = useRef<Selection>(undefined);
  // Set only until the keeper next moves or types, since Android's caret jumps while it is controlled.
  const [placed, setPlaced] = useState<Selection>();
  const release = (): void => setPlaced(undefined);
  return {
    inputProps: {
      selection: placed,
      onSelectionChange({ nativeEvent: { selection } }) {
        last.current = selection;
        release();
      },
    },
    follow(before, after) {
      if (!last.current) return;
      const { start, end } = last.current;
      last.current = {
        start: caretAfterChange(before, after, start),
        end: caretAfterChange(before, after, end),
      };
      setPlaced(last.current);
    },
    release,
  };
}
