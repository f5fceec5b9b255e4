// The rows of Recently deleted, from plain data.
import { useState, type ReactNode } from 'react';
import { useAccountClient } from '../../context/AccountContext';
import { useAppTranslation } from '../../context/TranslationContext';
import type { NoteContent } from '../../domain/favorite/favorite';
import { useOverlays } from '../../hooks/useOverlays';
import type { MenuItem } from '../../types/overlays';
import { EmptyState } from '../common/EmptyState';
import { RowList } from '../common/RowList';
import { FavoriteCardFrame } from './FavoriteCardFrame';
import { RestorableItemSheet } from './RestorableItemSheet';

const DAY_MS = 86_400_000;

export interface DeletedItem {
  id: string;
  purgeAt: number;
  /** The content of its card. */
  summary: ReactNode;
  /** Lets it be read in full. */
  note?: NoteContent;
  onRestore(): unknown;
  /** Must request confirmation. */
  onErase?(): void;
}

export function DeletedItemList({ items }: { items: DeletedItem[] }): ReactNode {
  const { t } = useAppTranslation();
  const { openSheet } = useOverlays();
  const [serverTime] = useState(useAccountClient().clock.getServerTime);
  if (items.length === 0) return <EmptyState icon="trash-outline" text={t('favorites.deleted.empty')} />;

  function listMenuItems({ onRestore, onErase }: DeletedItem): MenuItem[] {
    const menuItems: MenuItem[] = [{ label: t('favorites.restore'), icon: 'arrow-undo-outline', onSelect: onRestore }];
    if (onErase)
      menuItems.push({
        label: t('favorites.deleted.erase'),
        icon: 'trash-outline',
        isDestructive: true,
        onSelect: onErase,
      });
    return menuItems;
  }

  return (
    <RowList
      data={items}
      keyExtractor={({ id }) => id}
      contentContainerStyle={{ paddingTop: 10 }}
      renderItem={({ item }) => {
        const caption = t('favorites.deleted.daysLeft', {
          days: Math.max(1, Math.round((item.purgeAt - serverTime) / DAY_MS)),
        });
        return (
          <FavoriteCardFrame
            caption={caption}
            getMenuItems={() => listMenuItems(item)}
            onPress={() =>
              openSheet({
                title: caption,
                renderContent: (closeSheet) => <RestorableItemSheet {...item} onClose={closeSheet} />,
              })
            }
          >
            {item.summary}
          </FavoriteCardFrame>
        );
      }}
    />
  );
}
