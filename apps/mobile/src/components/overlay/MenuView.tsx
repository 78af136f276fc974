import { useActionSheet } from '@expo/react-native-action-sheet';
import { use, useEffect, useEffectEvent } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SchemeContext, SIZE, TYPE, usePalette } from '@/core/theme';
import { shieldFromSecondTap } from '../tap-shield';
import { useOverlays, type Menu } from './overlays';
import { attempt } from './toast';
import { useDismissKey } from './use-dismiss-key';

const closeMenu = (): void => useOverlays.setState({ menu: null });

/** Shows a menu as the platform's action sheet. */
export function MenuView({ menu }: { menu: Menu }): null {
  const { showActionSheetWithOptions } = useActionSheet();
  const palette = usePalette();
  const userInterfaceStyle = use(SchemeContext);
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  useDismissKey(closeMenu);

  const show = useEffectEvent(({ title, items }: Menu) => {
    const options = {
      title,
      options: [...items.map((item) => item.label), 'Cancel'],
      cancelButtonIndex: items.length,
      destructiveButtonIndex: items.flatMap((item, index) => (item.destructive ? index : [])),
      destructiveColor: palette.danger,
      cancelButtonTintColor: palette.secondary,
      showSeparators: true,
      separatorStyle: { backgroundColor: palette.border, height: 1 },
      userInterfaceStyle,
      textStyle: { ...TYPE.body, color: palette.text },
      titleTextStyle: { ...TYPE.name, color: palette.text, maxWidth: '100%' as const },
      containerStyle: {
        // A long menu scrolls, and leaves room above it to tap it away.
        maxHeight: height - top - SIZE.button,
        paddingBottom: bottom,
        // In the dark, only this line parts the menu from the dimmed screen.
        borderTopWidth: 1,
        borderColor: palette.strongBorder,
        borderTopLeftRadius: RADIUS.sheet,
        borderTopRightRadius: RADIUS.sheet,
        backgroundColor: palette.page,
      },
      // Only as a modal does it answer Android's Back button.
      useModal: Platform.OS === 'android',
    };
    showActionSheetWithOptions(options, (index) => {
      shieldFromSecondTap();
      closeMenu();
      attempt(() => items[index ?? items.length]?.onPress());
    });
  });
  useEffect(() => show(menu), [menu]);
  return null;
}
