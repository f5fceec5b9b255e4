// Chooses the interface language for all of the account's devices.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { PressableCard } from '../components/common/PressableCard';
import { ScrollColumn } from '../components/common/ScrollColumn';
import { ThemedIcon } from '../components/common/ThemedIcon';
import { ThemedText } from '../components/common/ThemedText';
import { useAccountClient } from '../context/AccountContext';
import { useAppTranslation } from '../context/TranslationContext';
import { useSystemLanguage } from '../hooks/useSystemLanguage';
import { LANGUAGE_CODES, LANGUAGE_NAMES } from '../i18n/languages';

export function LanguageScreen(): ReactNode {
  const { t } = useAppTranslation();
  const { profile } = useAccountClient();
  const chosenLanguage = useStore(profile.store, ({ user }) => user!.language);
  const options = [
    { language: null, label: t('settings.language.system'), detail: LANGUAGE_NAMES[useSystemLanguage()] },
    ...LANGUAGE_CODES.map((language) => ({
      language,
      label: LANGUAGE_NAMES[language],
      detail: t(`settings.language.names.${language}`),
    })),
  ];
  return (
    <DetailScreenLayout title={t('settings.language.title')}>
      <ScrollColumn role="radiogroup" aria-label={t('settings.language.title')}>
        {options.map(({ language, label, detail }) => (
          <PressableCard
            key={language ?? 'system'}
            role="radio"
            aria-label={label}
            aria-checked={language === chosenLanguage}
            accessibilityHint={detail}
            isSelected={language === chosenLanguage}
            onPress={() => profile.updateProfile({ language })}
            style={styles.option}
          >
            <View style={styles.names}>
              <ThemedText variant="label" lang={language ?? undefined}>
                {label}
              </ThemedText>
              <ThemedText variant="detail" tone="secondary">
                {detail}
              </ThemedText>
            </View>
            {language === chosenLanguage && <ThemedIcon name="checkmark-circle" size={24} tone="accent" />}
          </PressableCard>
        ))}
      </ScrollColumn>
    </DetailScreenLayout>
  );
}

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 18, paddingVertical: 7 },
  names: { flex: 1 },
});
