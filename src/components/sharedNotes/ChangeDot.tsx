// Marks a shared note that another member has changed since the user last opened it.
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { usePalette } from '../../context/PaletteContext';
import { useAppTranslation } from '../../context/TranslationContext';

export function ChangeDot({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useAppTranslation();
  const backgroundColor = usePalette().text.accent;
  return (
    <View
      role="img"
      aria-label={t('sharedNotes.changed')}
      style={[{ width: 10, height: 10, borderRadius: 5, backgroundColor, pointerEvents: 'none' }, style]}
    />
  );
}
