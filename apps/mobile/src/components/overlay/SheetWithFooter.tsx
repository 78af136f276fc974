import { BottomSheetView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE, themedStyles } from '@/core/theme';

/** With large text, the footer scrolls by itself rather than cover the whole sheet. */
const FOOTERS_MOST = 0.62;

interface Props {
  header: ReactNode;
  content: ReactNode;
  footer: ReactNode;
  /** How much of the screen's top the sheet's body leaves free. */
  top: number;
  /** It takes no touches until then. */
  risen: boolean;
}

/** The library's own footer lies over the content, and in a browser is left out of the sheet's height. */
export function SheetWithFooter({ header, content, footer, top, risen }: Props): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <BottomSheetView style={{ maxHeight: height - top, pointerEvents: risen ? 'auto' : 'none' }}>
      {header}
      {content && <ScrollView>{content}</ScrollView>}
      <ScrollView
        style={[styles.footer, { maxHeight: height * FOOTERS_MOST }]}
        contentContainerStyle={{ paddingBottom: bottom + SPACE.s }}
      >
        {footer}
      </ScrollView>
    </BottomSheetView>
  );
}

const useStyles = themedStyles((palette) => ({
  footer: { flexShrink: 0, borderTopWidth: 1, borderColor: palette.border },
}));
