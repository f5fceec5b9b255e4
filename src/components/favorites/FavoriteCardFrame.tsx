// The card of a note or a saved item in a list: its content, a line of details and a menu.
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import type { MenuItem } from '../../types/overlays';
import { CheckMark } from '../common/CheckMark';
import { MenuTarget } from '../common/MenuTarget';
import { PressableCard } from '../common/PressableCard';
import { RowFrame } from '../common/RowList';
import { ThemedIcon } from '../common/ThemedIcon';
import { ThemedText } from '../common/ThemedText';

export interface FavoriteCardFrameProps {
  caption: string;
  /** Its screen is showing beside the list. */
  isOpen?: boolean;
  /** Defined while several cards can be selected. */
  isChecked?: boolean;
  isPinned?: boolean;
  isUnsynced?: boolean;
  getMenuItems(): MenuItem[];
  onPress(): void;
  children: ReactNode;
}

export function FavoriteCardFrame(props: FavoriteCardFrameProps): ReactNode {
  const { caption, isOpen, isChecked, isPinned, isUnsynced, getMenuItems, onPress, children } = props;
  const { t } = useAppTranslation();
  return (
    <RowFrame>
      <MenuTarget getItems={getMenuItems} buttonStyle={isChecked === undefined ? styles.menuButton : styles.hidden}>
        {(triggerProps) => (
          <PressableCard
            {...(isChecked === undefined ? triggerProps : { role: 'checkbox', 'aria-checked': isChecked })}
            testID="favorite-row"
            isSelected={isChecked ?? isOpen}
            onPress={onPress}
            style={styles.card}
          >
            <View style={styles.content}>
              {children}
              <View style={styles.footer}>
                {isPinned && <ThemedIcon name="pin" size={13} tone="accent" label={t('favorites.pinned')} />}
                <ThemedText variant="caption" tone="secondary" numberOfLines={1} style={styles.caption}>
                  {caption}
                </ThemedText>
                {isUnsynced && <ThemedIcon name="cloud-upload-outline" size={13} label={t('favorites.notSynced')} />}
              </View>
            </View>
            {isChecked !== undefined && <CheckMark isChecked={isChecked} />}
          </PressableCard>
        )}
      </MenuTarget>
    </RowFrame>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12, paddingHorizontal: 14, paddingVertical: 10 },
  content: { flex: 1, gap: 2 },
  footer: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  caption: { flexShrink: 1 },
  menuButton: { top: 10, right: 10 },
  hidden: { display: 'none' },
});
