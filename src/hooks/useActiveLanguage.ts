// Keeps the interface in the account's chosen language or, without one, the system's.
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { createStore, useStore } from 'zustand';
import { useAppServices } from '../context/AppContext';
import { loadLocale } from '../i18n/localeLoader';
import type { ProfileService } from '../services/account/profileService';
import { reportError } from '../services/platform/errorReporter';
import { useDeviceStatus } from './useDeviceStatus';
import { useSystemLanguage } from './useSystemLanguage';

const EMPTY_PROFILE_STORE: ProfileService['store'] = createStore(() => ({ user: null }));

/** Returns false until the first language is applied, so that no screen starts in English and then changes. */
export function useActiveLanguage(): boolean {
  const { session, translator } = useAppServices();
  const { status, client } = useStore(session.store);
  const chosenLanguage = useStore(client?.profile.store ?? EMPTY_PROFILE_STORE, ({ user }) => user?.language);
  const systemLanguage = useSystemLanguage();
  const language = status === 'loading' ? null : (chosenLanguage ?? systemLanguage);
  // A change repeats a failed download.
  const isOnline = useDeviceStatus('isOnline');
  const [isReady, setIsReady] = useState(false);
  if (!isReady && language === 'en') setIsReady(true);

  useEffect(() => {
    if (!language) return;
    let isCurrent = true;
    loadLocale(translator, language)
      .then(async () => {
        if (!isCurrent || translator.language === language) return;
        await translator.changeLanguage(language);
        // Selects the regional forms of Han characters and the screen reader's voice.
        if (Platform.OS === 'web') document.documentElement.lang = language;
      })
      .catch((error: unknown) => reportError(`loadLocale for language ${language}`, error))
      .finally(() => isCurrent && setIsReady(true));
    return () => {
      isCurrent = false;
    };
  }, [translator, language, isOnline]);

  return isReady;
}
