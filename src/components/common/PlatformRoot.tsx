// The phone app's outermost views: fonts, gestures and keyboard avoidance.
import 'intl-pluralrules';
import { useFonts } from 'expo-font';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_SOURCES } from '../../config/fonts';

export function PlatformRoot({ children }: PropsWithChildren): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <KeyboardAvoidingView behavior="padding" style={styles.fill}>
            {/* Absolutely positioned overlays ignore padding, so they need this view as their parent. */}
            <View style={styles.fill}>{(areFontsLoaded || fontError) && children}</View>
          </KeyboardAvoidingView>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
