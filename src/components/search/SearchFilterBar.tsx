// The pills that narrow a search by kind, chat, sender and date. Pressing one that is set removes its filter.
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { memo, type ReactNode } from 'react';
import { useAccountClient } from '../../context/AccountContext';
import { useDateFormat } from '../../context/DateFormatContext';
import { useAppTranslation } from '../../context/TranslationContext';
import { SEARCH_KINDS, type DayRange, type SearchFilters } from '../../domain/message/searchFilters';
import { useOverlays } from '../../hooks/useOverlays';
import { getChatTitle, getProfileName } from '../../i18n/profileText';
import { getLocalNoon } from '../../utils/dateFormat';
import { getChatAvatarSubject } from '../common/ProfileAvatar';
import { PillRow, TogglePill } from '../common/TogglePill';
import { DayRangePicker } from './DayRangePicker';
import { FilterOptionList, type FilterOption } from './FilterOptionList';

interface SearchFilterBarProps {
  /** The one chat that is searched. */
  scopeId: string | undefined;
  filters: SearchFilters;
  onChange(filters: SearchFilters): void;
}

export const SearchFilterBar = memo(function SearchFilterBar({
  scopeId,
  filters,
  onChange,
}: SearchFilterBarProps): ReactNode {
  const { t } = useAppTranslation();
  const { formatDate } = useDateFormat();
  const { messaging, userId } = useAccountClient();
  const { openSheet } = useOverlays();
  const { conversationId, senderId, days } = filters;

  function listChats(): FilterOption[] {
    return messaging.chatList
      .getState()
      .listedChats.map((chat) => ({ id: chat.id, name: getChatTitle(chat, t), avatar: getChatAvatarSubject(chat) }));
  }

  function listSenders(): FilterOption[] {
    const chats = [...messaging.chatList.getState().chats.values()].filter(
      ({ id }) => id === (scopeId ?? conversationId ?? id),
    );
    return uniqBy(
      chats.flatMap(({ profiles }) => Object.values(profiles)),
      ({ id }) => id,
    )
      .map((profile) => ({
        id: profile.id,
        name: profile.id === userId ? t('chats.you') : getProfileName(profile, t),
        avatar: profile,
      }))
      .sort(
        (left, right) =>
          Number(right.id === userId) - Number(left.id === userId) || left.name.localeCompare(right.name),
      );
  }

  function formatDays({ firstDay, lastDay }: DayRange): string {
    return [...new Set([firstDay, lastDay])]
      .map((day) => formatDate(getLocalNoon(day).getTime(), 'shortDate'))
      .join(' – ');
  }

  function renderChoice<Name extends 'conversationId' | 'senderId' | 'days'>(
    name: Name,
    valueText: string | undefined,
    renderPicker: (onSelect: (value: SearchFilters[Name]) => void) => ReactNode,
  ): ReactNode {
    const title = t(`search.filters.${name as 'days'}`);
    const openPicker = (): void =>
      openSheet({
        title,
        renderContent: (closeSheet) =>
          renderPicker((value) => {
            closeSheet();
            onChange({ ...filters, [name]: value });
          }),
      });
    return (
      <TogglePill
        label={valueText ?? title}
        icon={filters[name] ? 'close' : 'chevron-down'}
        isSelected={Boolean(filters[name])}
        onPress={filters[name] ? () => onChange({ ...filters, [name]: undefined }) : openPicker}
      />
    );
  }

  return (
    <>
      <PillRow wraps>
        {SEARCH_KINDS.map((kind) => (
          <TogglePill
            key={kind}
            label={t(`search.kinds.${kind}`)}
            isSelected={kind === filters.kind}
            onPress={() => onChange({ ...filters, kind: kind === filters.kind ? undefined : kind })}
          />
        ))}
      </PillRow>
      <PillRow wraps>
        {!scopeId &&
          renderChoice(
            'conversationId',
            conversationId && listChats().find(({ id }) => id === conversationId)?.name,
            (onSelect) => <FilterOptionList listOptions={listChats} onSelect={onSelect} />,
          )}
        {renderChoice('senderId', senderId && listSenders().find(({ id }) => id === senderId)?.name, (onSelect) => (
          <FilterOptionList listOptions={listSenders} onSelect={onSelect} />
        ))}
        {renderChoice('days', days && formatDays(days), (onSelect) => (
          <DayRangePicker onSelect={onSelect} />
        ))}
      </PillRow>
    </>
  );
});
