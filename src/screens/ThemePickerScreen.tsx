// The color scheme, the text size and the background of this device.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { DetailScreenLayout } from '../components/common/DetailScreenLayout';
import { GradientView } from '../components/common/GradientView';
import { ScrollColumn } from '../components/common/ScrollColumn';
import { ThemedIcon } from '../components/common/ThemedIcon';
import { AppearancePreview } from '../components/settings/AppearancePreview';
import { OptionTile, OptionTileGroup } from '../components/settings/OptionTile';
import { buildPalette, CORNER_RADIUS, TEXT_SCALES } from '../config/designTokens';
import { useAppServices } from '../context/AppContext';
import { usePalette } from '../context/PaletteContext';
import { useAppTranslation } from '../context/TranslationContext';
import { BACKGROUND_NAMES, COLOR_SCHEME_SETTINGS, TEXT_SIZES } from '../domain/account/appearance';
import { useOverlays } from '../hooks/useOverlays';

const SCHEME_ICONS = { system: 'contrast-outline', light: 'sunny-outline', dark: 'moon-outline' } as const;

export function ThemePickerScreen(): ReactNode {
  const { t } = useAppTranslation();
  const { store, updateSettings } = useAppServices().appearance;
  const { settings } = useStore(store);
  const { isDark, inputBorder } = usePalette();
  const { runWithErrorToast } = useOverlays();
  return (
    <DetailScreenLayout title={t('settings.appearance.title')}>
      <ScrollColumn>
        <AppearancePreview />
        <OptionTileGroup label={t('settings.appearance.theme')}>
          {COLOR_SCHEME_SETTINGS.map((colorScheme) => (
            <OptionTile
              key={colorScheme}
              label={t(`settings.appearance.schemes.${colorScheme}`)}
              isSelected={colorScheme === settings.colorScheme}
              onSelect={() => runWithErrorToast(() => updateSettings({ colorScheme }))}
            >
              <ThemedIcon name={SCHEME_ICONS[colorScheme]} size={30} tone="accent" />
            </OptionTile>
          ))}
        </OptionTileGroup>
        <OptionTileGroup label={t('settings.appearance.textSize')}>
          {TEXT_SIZES.map((textSize) => (
            <OptionTile
              key={textSize}
              columnCount={TEXT_SIZES.length}
              label={t(`settings.appearance.textSizes.${textSize}`)}
              isSelected={textSize === (settings.textSize ?? 'standard')}
              onSelect={() => runWithErrorToast(() => updateSettings({ textSize }))}
            >
              <ThemedIcon
                name="text"
                size={Math.round(22 * TEXT_SCALES[textSize])}
                tone="accent"
                style={styles.sample}
              />
            </OptionTile>
          ))}
        </OptionTileGroup>
        <OptionTileGroup label={t('settings.appearance.background')}>
          {BACKGROUND_NAMES.map((background) => (
            <OptionTile
              key={background}
              label={t(`settings.appearance.backgrounds.${background}`)}
              isSelected={background === settings.background}
              onSelect={() => runWithErrorToast(() => updateSettings({ background }))}
            >
              <GradientView
                colors={buildPalette(background, isDark).background}
                style={[styles.swatch, { borderColor: inputBorder }]}
              />
            </OptionTile>
          ))}
        </OptionTileGroup>
      </ScrollColumn>
    </DetailScreenLayout>
  );
}

const styles = StyleSheet.create({
  sample: { lineHeight: 30 },
  swatch: { width: 66, height: 50, borderWidth: 1, borderRadius: CORNER_RADIUS.small },
});
