import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CoveredContext } from '@/core/covered';
import { themedStyles } from '@/core/theme';

/** Lays something over its children for a while. They keep their place, and are back at once. */
export function Cover({ by, children }: { by: ReactNode; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.fill}>
      <View collapsable={false} aria-hidden={!!by} style={[styles.fill, !!by && styles.covered]}>
        <CoveredContext value={!!by}>{children}</CoveredContext>
      </View>
      {by && <View style={styles.cover}>{by}</View>}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1 },
  // This also keeps a browser's keyboard focus out.
  covered: Platform.select({ web: { visibility: 'hidden' }, default: {} }),
  cover: { ...StyleSheet.absoluteFill, backgroundColor: palette.page },
}));
