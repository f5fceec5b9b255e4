// The tab pill: horizontal in the phone layout, a vertical rail in the split view.
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { CountBadge } from '../components/common/CountBadge';
import { GradientView } from '../components/common/GradientView';
import { PressableSurface } from '../components/common/PressableSurface';
import { ThemedIcon } from '../components/common/ThemedIcon';
import { ThemedText } from '../components/common/ThemedText';
import { useIsShortWindow } from '../components/common/useIsShortWindow';
import { useIsNarrowWindow } from '../components/common/useTextScale';
import { BOX_SHADOW, CORNER_RADIUS, LAYOUT, MAX_FONT_SCALE, PRIMARY_GRADIENT } from '../config/designTokens';
import { useAccountClient } from '../context/AccountContext';
import { usePalette } from '../context/PaletteContext';
import { useAppTranslation } from '../context/TranslationContext';
import { getContactRelation } from '../domain/account/contactLinks';
import { useAppNavigation } from '../hooks/useAppNavigation';
import type { TabName } from '../types/routes';

/** In a short window of this width, each label is beside its icon. */
const INLINE_LABEL_MIN_WIDTH = 600;
const TAB_ICONS = { Chats: 'chatbubble', Contacts: 'people', Favorites: 'bookmark', Me: 'person-circle' } as const;

interface TabButtonProps {
  name: TabName;
  badgeCount: number;
  isSelected: boolean;
  isRail: boolean;
  hasInlineLabel: boolean;
}

/** The navigator renders the bar again for every screen that opens. */
const TabButton = memo(function TabButton({
  name,
  badgeCount,
  isSelected,
  isRail,
  hasInlineLabel,
}: TabButtonProps): ReactNode {
  const { t } = useAppTranslation();
  const { openTab } = useAppNavigation();
  return (
    <PressableSurface
      role="tab"
      aria-label={t(`common.tabs.${name}`)}
      aria-selected={isSelected}
      onPress={() => openTab(name)}
      style={[styles.tab, !isRail && styles.pillTab, hasInlineLabel && styles.inlineTab]}
    >
      <View style={styles.tile}>
        {isSelected && (
          <GradientView colors={PRIMARY_GRADIENT} style={[StyleSheet.absoluteFill, styles.selectedTile]} />
        )}
        <ThemedIcon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={21}
          tone={isSelected ? 'inverse' : 'secondary'}
        />
        {badgeCount > 0 && <CountBadge count={badgeCount} fill="tab" style={styles.badge} />}
      </View>
      <ThemedText
        variant={isSelected ? 'captionStrong' : 'caption'}
        maxFontSizeMultiplier={MAX_FONT_SCALE.bar}
        style={styles.label}
      >
        {t(`common.tabs.${name}`)}
      </ThemedText>
    </PressableSurface>
  );
});

export function TabBar({ state, insets, isRail }: BottomTabBarProps & { isRail: boolean }): ReactNode {
  const { messaging, contacts, userId } = useAccountClient();
  const badgeCounts: Partial<Record<TabName, number>> = {
    Chats: useStore(messaging.chatList, (list) => list.unreadCount),
    Contacts: useStore(
      contacts.links,
      ({ records }) => [...records.values()].filter((link) => getContactRelation(link, userId) === 'incoming').length,
    ),
  };
  const [isShortWindow, isNarrowWindow] = [useIsShortWindow(), useIsNarrowWindow(INLINE_LABEL_MIN_WIDTH)];
  const hasInlineLabels = !isRail && isShortWindow && !isNarrowWindow;
  const placement = isRail
    ? [styles.rail, { marginTop: insets.top + LAYOUT.listGutter, marginLeft: 10 }]
    : [styles.pill, { marginBottom: Math.max(insets.bottom, hasInlineLabels ? 0 : 10) + 4 }];

  return (
    <View role="tablist" style={[usePalette().bevel, placement]}>
      {state.routes.map(({ name }, index) => (
        <TabButton
          key={name}
          name={name as TabName}
          badgeCount={badgeCounts[name as TabName] ?? 0}
          isSelected={index === state.index}
          isRail={isRail}
          hasInlineLabel={hasInlineLabels}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    marginHorizontal: LAYOUT.listGutter,
    marginTop: 6,
    paddingHorizontal: 10,
    paddingVertical: 2,
    borderRadius: 50,
  },
  rail: {
    width: LAYOUT.tabRailWidth - 10,
    alignSelf: 'flex-start',
    gap: 6,
    paddingHorizontal: 3,
    paddingVertical: 14,
    borderRadius: 36,
  },
  tab: { alignItems: 'center', gap: 3, paddingVertical: 6, borderRadius: CORNER_RADIUS.card },
  pillTab: { flex: 1 },
  inlineTab: { flexDirection: 'row', justifyContent: 'center', gap: 8, paddingVertical: 3 },
  tile: { width: 46, height: 38, alignItems: 'center', justifyContent: 'center' },
  selectedTile: { borderRadius: CORNER_RADIUS.control, boxShadow: BOX_SHADOW.medium },
  badge: { position: 'absolute', top: -5, right: -8 },
  label: { textAlign: 'center' },
});
