import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { usePathname } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { DialogView } from './DialogView';
import { MenuView } from './MenuView';
import { closeSheet, dismissMenuAndDialog, useOverlays } from './overlays';
import { SheetView } from './SheetView';

const dropSheet = (): void => useOverlays.setState({ sheet: null });

/** Draws sheets, dialogs and menus over the screens, which are out of reach meanwhile. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  const { sheet, dialog, menu } = useOverlays();
  const path = usePathname();
  // A browser's own Back button changes the screen underneath. So does the sign-in that reopens one.
  useEffect(() => {
    if (!useOverlays.getState().sheet?.typed) closeSheet();
    dismissMenuAndDialog();
  }, [path]);
  const covered = (!!sheet && !sheet.closing) || !!dialog || !!menu;
  // `inert` also keeps a browser's keyboard focus out.
  const hidden = { 'aria-hidden': covered, ...(Platform.OS === 'web' && { inert: covered }) };
  return (
    <View style={styles.fill}>
      {/* Left collapsable, this view is native only while hidden, which would remount the stack. */}
      <View collapsable={false} style={styles.fill} {...hidden}>
        {children}
      </View>
      {sheet && (
        <SheetView
          key={sheet.key}
          title={sheet.title}
          headerButton={sheet.headerButton}
          content={sheet.content}
          footer={sheet.footer}
          onNearEnd={sheet.onNearEnd}
          closing={sheet.closing}
          onClosed={dropSheet}
        />
      )}
      {dialog && <DialogView {...dialog} />}
      {/* The provider has no way to close a menu, so it lasts only as long as one. */}
      {menu && (
        <View style={StyleSheet.absoluteFill}>
          <ActionSheetProvider useNativeDriver={Platform.OS !== 'web'}>
            <MenuView menu={menu} />
          </ActionSheetProvider>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
