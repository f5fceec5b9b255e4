// Lays the stack out as a list pane and a detail pane: side by side in the split view, otherwise one at a time.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../components/common/BrandPanel';
import { Pane } from '../components/common/Pane';
import { useFocusRestoration } from '../components/common/screenFocus';
import { LAYOUT } from '../config/designTokens';
import { usePalette } from '../context/PaletteContext';
import { PrerenderContext } from '../context/ScreenCacheContext';
import { useIsSplitView } from '../hooks/useIsSplitView';
import { useConversationCache, type ScreenDescriptor } from './useConversationCache';

function DetailPane({ isOpen, ...props }: PropsWithChildren<{ isOpen: boolean; isVisible: boolean }>): ReactNode {
  useFocusRestoration(isOpen);
  return <Pane {...props} />;
}

/** `stack` starts with the tabs. */
export function PaneLayout({ stack }: { stack: ScreenDescriptor[] }): ReactNode {
  const isSplitView = useIsSplitView();
  const { divider } = usePalette();
  const [tabs, ...details] = stack;
  const { screens, prerenderConversation } = useConversationCache(tabs!, details);
  const hasDetail = details.length > 0;
  return (
    <View role="main" style={styles.panes}>
      <Pane
        isVisible={isSplitView || !hasDetail}
        style={isSplitView ? [styles.listPane, { borderRightColor: divider }] : undefined}
      >
        <PrerenderContext value={prerenderConversation}>{tabs!.render()}</PrerenderContext>
      </Pane>
      <Pane isVisible={isSplitView || hasDetail} style={isSplitView ? styles.detailPane : undefined}>
        {isSplitView && !hasDetail && <BrandMark />}
        {screens.map(({ key, descriptor, element }) => (
          <DetailPane key={key} isOpen={Boolean(descriptor)} isVisible={hasDetail && descriptor === details.at(-1)}>
            {element}
          </DetailPane>
        ))}
      </Pane>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: LAYOUT.tabRailWidth + LAYOUT.listPaneWidth, borderRightWidth: 1 },
  detailPane: { flex: 1, justifyContent: 'center' },
});
