import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS, SIZE, SPACE, themedStyles } from '@/core/theme';
import type { Action } from '../Button';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { showToast, useToast } from './toast';

const DISMISS = [{ label: 'Dismiss', onPress: () => undefined }];

/** The last actions stand beside the message, and any others on a line beneath. */
const BESIDE_MESSAGE = 2;

/** Takes a row of the screen for itself, so that it covers nothing. */
export function UndoBar(): ReactNode {
  const styles = useStyles();
  const toast = useToast();
  if (!toast) return null;
  const actions = toast.actions ?? DISMISS;
  const button = ({ label, onPress }: Action): ReactNode => (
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
  );
  return (
    <View style={[styles.bar, toast.failed && styles.failed]}>
      <Row wrap style={styles.first}>
        <View role="alert" style={styles.message}>
          <Text kind="meta" colour="page" numberOfLines={4}>
            {toast.message}
          </Text>
        </View>
        {actions.slice(-BESIDE_MESSAGE).map(button)}
      </Row>
      {actions.length > BESIDE_MESSAGE && (
        <Row wrap style={styles.second}>
          {actions.slice(0, -BESIDE_MESSAGE).map(button)}
        </Row>
      )}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    margin: SPACE.s,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADIUS.input,
    backgroundColor: palette.text,
  },
  failed: { backgroundColor: palette.danger },
  first: { minHeight: SIZE.touch, justifyContent: 'flex-end' },
  second: { borderTopWidth: 1, borderColor: palette.secondary },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 88,
    paddingLeft: SPACE.m,
    paddingVertical: SPACE.s,
  },
  action: { paddingHorizontal: SPACE.m },
  underlined: { textDecorationLine: 'underline' },
}));
