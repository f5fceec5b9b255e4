// The sections of one query's results.
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAppTranslation } from '../../context/TranslationContext';
import type { SearchFilters } from '../../domain/message/searchFilters';
import { useOpenDetail } from '../../hooks/useAppNavigation';
import { getChatTitle } from '../../i18n/profileText';
import { ChatRow } from '../chats/ChatRow';
import { useChatMenuItems } from '../chats/useChatMenuItems';
import { ListCell } from '../common/ListCell';
import { ActionButton } from '../common/ActionButton';
import { RESULT_LIST_PROPS } from '../common/listKeyboard';
import { RowFrame } from '../common/RowList';
import { SectionLabel } from '../common/SectionLabel';
import { ContactRow } from '../contacts/ContactRow';
import { FileDropZone } from '../media/FileDropZone';
import { FavoriteResult } from './FavoriteResult';
import { HighlightedText } from './HighlightedText';
import { MessageResult } from './MessageResult';
import { buildResultRows, getRowKey, type ResultRow, type SearchMatches, type SectionName } from './resultRows';

/** Every keystroke renders the rows within this distance of the viewport. */
const DRAW_DISTANCE = 100;
/** The list lays out all of its rows on each keystroke, so it gets more only when its end is near. */
const INITIAL_MESSAGE_ROW_COUNT = 500;
const END_THRESHOLD_VIEWPORTS = 4;

interface ResultListProps {
  matches: SearchMatches;
  terms: string[];
  filters: SearchFilters;
  isChatScoped: boolean;
}

export function ResultList({ matches, terms, filters, isChatScoped }: ResultListProps): ReactNode {
  const { t } = useAppTranslation();
  const openParams = useOpenDetail()?.params;
  const getMenuItems = useChatMenuItems();
  const listRef = useRef<FlashListRef<ResultRow>>(null);
  // The query for which each section was expanded.
  const [expandedQueries, setExpandedQueries] = useState<Partial<Record<SectionName, string[]>>>({});
  const [extension, setExtension] = useState<{ terms: string[]; rowCount: number }>();
  const messageRowCount = extension?.terms === terms ? extension.rowCount : INITIAL_MESSAGE_ROW_COUNT;
  const rows = useMemo(
    () => buildResultRows(matches, (section) => expandedQueries[section] === terms, messageRowCount),
    [matches, expandedQueries, terms, messageRowCount],
  );
  useLayoutEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [terms, filters]);

  function extendMessageRows(): void {
    if (messageRowCount < matches.messages.length) setExtension({ terms, rowCount: 2 * messageRowCount });
  }

  function renderResultRow({ item: row }: { item: ResultRow }): ReactElement {
    switch (row.type) {
      case 'heading':
        return (
          <RowFrame>
            <SectionLabel
              text={t('search.sectionTitle', { name: t(`search.sections.${row.section}`), total: row.total })}
            />
          </RowFrame>
        );
      case 'showAll':
        return (
          <RowFrame>
            <ActionButton
              isCompact
              variant="text"
              label={t('search.showAll', { total: row.total })}
              onPress={() => setExpandedQueries({ ...expandedQueries, [row.section]: terms })}
            />
          </RowFrame>
        );
      case 'chat':
        return (
          <FileDropZone conversationId={row.item.id} testID="search-result">
            <ChatRow
              chat={row.item}
              titleContent={<HighlightedText text={getChatTitle(row.item, t)} terms={terms} />}
              isSelected={row.item.id === openParams?.conversationId && !openParams.messageId}
              getMenuItems={getMenuItems}
            />
          </FileDropZone>
        );
      case 'contact':
        return (
          <View testID="search-result">
            <RowFrame>
              <ContactRow profile={row.item} />
            </RowFrame>
          </View>
        );
      case 'favorite':
        return (
          <FavoriteResult
            favorite={row.item}
            terms={terms}
            isSelected={row.item.id === (openParams?.favoriteId ?? openParams?.noteId)}
          />
        );
      case 'message':
        return (
          <MessageResult
            message={row.item}
            terms={terms}
            isSelected={row.item.id === openParams?.messageId}
            isChatScoped={isChatScoped}
          />
        );
    }
  }

  return (
    <FlashList
      CellRendererComponent={ListCell}
      {...RESULT_LIST_PROPS}
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      drawDistance={DRAW_DISTANCE}
      data={rows}
      keyExtractor={getRowKey}
      getItemType={({ type }) => type}
      renderItem={renderResultRow}
      onEndReached={extendMessageRows}
      onEndReachedThreshold={END_THRESHOLD_VIEWPORTS}
    />
  );
}
