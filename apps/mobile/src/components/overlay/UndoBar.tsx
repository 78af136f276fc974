import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE, themedStyles } from '@/core/theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { showToast, useToast } from './toast';

const DISMISS = [{ label: 'Dismiss', onPress: () => undefined }];

/** Takes a row of the screen for itself, so that it covers nothing. */
export function UndoBar(): ReactNode {
  const styles = useStyles();
  const toast = useToast();
  if (!toast) return null;
  return (
    <View style={[styles.bar, toast.failed && styles.failed]}>
      <Text kind="meta" colour="page" role="alert" numberOfLines={4} style={styles.message}>
        {toast.message}
      </Text>
      {(toast.actions ?? DISMISS).map(({ label, onPress }) => (
        <Touchable
          key={label}
          style={styles.action}
          onPress={() => {
            if (useToast.getState() !== toast) return;
            showToast(null);
            onPress();
          }}
        >
          <Text kind="label" colour="page" style={styles.underlined}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minHeight: SIZE.touch,
    margin: SPACE.s,
    borderRadius: RADIUS.input,
    backgroundColor: palette.text,
  },
  failed: { backgroundColor: palette.danger },
  message: {
    flexGrow: 1,
    flexBasis: 170,
    paddingLeft: SPACE.l,
    paddingRight: SPACE.xs,
    paddingVertical: SPACE.s,
  },
  action: { paddingHorizontal: SPACE.l },
  underlined: { textDecorationLine: 'underline' },
}));
