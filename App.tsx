// Builds the app's root component from the adapters that an entry point passes in.
import { reloadAppAsync } from 'expo';
import type { ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { PlatformRoot } from './src/components/common/PlatformRoot';
import { SkyBackground } from './src/components/common/SkyBackground';
import { AppContext, type AppServices } from './src/context/AppContext';
import { PaletteProvider } from './src/context/PaletteContext';
import { TranslationProvider } from './src/context/TranslationContext';
import { createTranslator } from './src/i18n/translator';
import { LanguageGate } from './src/navigation/LanguageGate';
import { SessionGate, SignedInApp } from './src/navigation/SessionGate';
import { CrashScreen } from './src/screens/CrashScreen';
import { createSessionController } from './src/services/auth/sessionController';
import { createAppShell } from './src/services/platform/appShell';
import { createPendingInvitation } from './src/services/platform/pendingInvitation';
import { createAppearanceService } from './src/services/settings/appearanceService';
import type { Adapters } from './src/types/adapters';

export function createApp(adapters: Adapters): ComponentType {
  SignedInApp.preloadCode().catch((error: unknown) => adapters.reportError('preloadCode', error));
  const services: AppServices = {
    adapters,
    session: createSessionController(adapters),
    translator: createTranslator(),
    appearance: createAppearanceService(adapters.keyValueStore),
    appShell: createAppShell(restartApp),
    pendingInvitation: createPendingInvitation(adapters),
  };

  async function restartApp(): Promise<void> {
    // Disposal stores the pending rows, the outbox among them.
    await services.session.store.getState().client?.disposeClient();
    await reloadAppAsync();
  }

  return function TernApp() {
    return (
      <AppContext value={services}>
        <TranslationProvider translator={services.translator}>
          <PaletteProvider>
            <SkyBackground>
              <PlatformRoot>
                <ErrorBoundary fallback={<CrashScreen onRestart={restartApp} />}>
                  <LanguageGate>
                    <SessionGate />
                  </LanguageGate>
                </ErrorBoundary>
              </PlatformRoot>
            </SkyBackground>
          </PaletteProvider>
        </TranslationProvider>
      </AppContext>
    );
  };
}
