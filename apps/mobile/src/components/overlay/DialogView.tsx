import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, themedStyles } from '@/core/theme';
import { Button } from '../Button';
import { Text } from '../Text';
import type { Question } from './overlays';
import { useDismissKey } from './use-dismiss-key';

type Props = Question & { answer: (yes: boolean) => void };

export function DialogView({
  title,
  message,
  confirm,
  cancel = 'Cancel',
  harmless,
  instead,
  answer,
}: Props): ReactNode {
  const styles = useStyles();
  const decline = (): void => answer(false);
  useDismissKey(decline);
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <ScrollView style={styles.box} contentContainerStyle={styles.content}>
        <Text kind="title" level={1}>
          {title}
        </Text>
        <Text colour="secondary">{message}</Text>
        {instead && (
          <Button
            label={instead.label}
            onPress={() => {
              answer(false);
              instead.onPress();
            }}
          />
        )}
        <Button look={harmless ? 'solid' : 'danger'} label={confirm} onPress={() => answer(true)} />
        <Button look="plain" label={cancel} onPress={decline} />
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  scrim: { justifyContent: 'center', padding: SPACE.xl, backgroundColor: palette.scrim },
  box: {
    flexGrow: 0,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.page,
  },
  content: { gap: SPACE.m, padding: SPACE.xl, paddingBottom: SPACE.m },
}));
