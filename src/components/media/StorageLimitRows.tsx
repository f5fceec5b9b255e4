// The settings by which storage manages itself.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LAYOUT } from '../../config/designTokens';
import { useAppTranslation } from '../../context/TranslationContext';
import { MEGABYTE } from '../../domain/media/mediaLimits';
import { useOverlays } from '../../hooks/useOverlays';
import { formatByteSize } from '../../i18n/byteSizeText';
import type { MediaPreferences } from '../../services/media/mediaPreferences';
import { PressableCard } from '../common/PressableCard';
import { ScrollColumn } from '../common/ScrollColumn';
import { SettingsRow } from '../common/SettingsRow';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';

const LIMITS = [
  {
    name: 'maxBytes',
    icon: 'speedometer-outline',
    values: [250, 500, 1_024, 2_048, 5_120].map((count) => count * MEGABYTE),
  },
  { name: 'maxUnusedDays', icon: 'time-outline', values: [7, 30, 90, 365] },
] as const;
type Limit = (typeof LIMITS)[number];

export function StorageLimitRows({ preferences }: { preferences: MediaPreferences }): ReactNode {
  const { t } = useAppTranslation();
  const { openSheet } = useOverlays();
  const settings = useStore(preferences.storageSettings);

  function formatValue({ name }: Limit, value: number | null): string {
    if (value === null) return t('media.storage.noLimit');
    return name === 'maxBytes' ? formatByteSize(value, t) : t('media.storage.days', { total: value });
  }

  function renderChoices(limit: Limit, closeSheet: () => void): ReactNode {
    const { name, values } = limit;
    return (
      <ScrollColumn>
        <ThemedText variant="help" tone="secondary" style={styles.help}>
          {`${t(`media.storage.${name}Help`)}\n${t('media.storage.limitHelp')}`}
        </ThemedText>
        <View role="radiogroup" aria-label={t(`media.storage.${name}`)} style={styles.choices}>
          {[null, ...values].map((value) => (
            <PressableCard
              key={value}
              role="radio"
              aria-checked={value === settings[name]}
              isSelected={value === settings[name]}
              style={styles.choice}
              onPress={() => {
                preferences.updateStorageSettings({ [name]: value });
                closeSheet();
              }}
            >
              <ThemedText variant="label">{formatValue(limit, value)}</ThemedText>
              {value === settings[name] && <ThemedIcon name="checkmark" tone="accent" />}
            </PressableCard>
          ))}
        </View>
      </ScrollColumn>
    );
  }

  return (
    <>
      {LIMITS.map((limit) => (
        <SettingsRow
          key={limit.name}
          hasChevron
          icon={limit.icon}
          label={t(`media.storage.${limit.name}`)}
          description={formatValue(limit, settings[limit.name])}
          onPress={() =>
            openSheet({
              title: t(`media.storage.${limit.name}`),
              renderContent: (closeSheet) => renderChoices(limit, closeSheet),
            })
          }
        />
      ))}
      <SettingsRow
        icon="cloud-download-outline"
        label={t('media.storage.autoDownload')}
        description={t('media.storage.autoDownloadHelp')}
        isChecked={settings.downloadsAutomatically}
        onPress={() => preferences.updateStorageSettings({ downloadsAutomatically: !settings.downloadsAutomatically })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  help: { paddingHorizontal: 6 },
  choices: { gap: 8 },
  choice: {
    minHeight: LAYOUT.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
