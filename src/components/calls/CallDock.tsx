// Gives the card of a minimized call, or of a call on another device, its own strip above the screens, so it covers nothing.
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useAccountClient } from '../../context/AccountContext';
import { DockedCall } from './lazyCallViews';

export function CallDock({ children }: PropsWithChildren): ReactNode {
  const { calls } = useAccountClient();
  const isMinimized = useStore(calls.store, ({ call }) => call?.isMinimized === true);
  const isVisible = useStore(calls.remoteCall, Boolean) || isMinimized;
  const insets = useSafeAreaInsets();
  const screenInsets = useMemo(
    () => (isVisible && insets.top > 0 ? { ...insets, top: 0 } : insets),
    [insets, isVisible],
  );
  return (
    <>
      {isVisible && (
        <View style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}>
          <DockedCall />
        </View>
      )}
      <SafeAreaInsetsContext.Provider value={screenInsets}>
        <View style={[styles.screens, isVisible && styles.containingBlock]}>{children}</View>
      </SafeAreaInsetsContext.Provider>
    </>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  // In a browser, a transform also confines fixed descendants, such as the image viewer.
  containingBlock: { transform: [{ translateY: 0 }] },
});
