// Lays the stack out as a list pane and a detail pane: side by side in the split view, otherwise one at a time.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../components/common/BrandPanel';
import { Pane } from '../components/common/Pane';
import { useFocusRestoration } from '../components/common/screenFocus';
import { LAYOUT } from '../config/designTokens';
import { usePalette } from '../context/PaletteContext';
import { useIsSplitView } from '../hooks/useIsSplitView';

function DetailPane(props: PropsWithChildren<{ isVisible: boolean }>): ReactNode {
  useFocusRestoration();
  return <Pane {...props} />;
}

/** `screens` is the stack from the bottom; the first is the tabs. */
export function PaneLayout({ screens }: { screens: { key: string; element: ReactNode }[] }): ReactNode {
  const isSplitView = useIsSplitView();
  const { divider } = usePalette();
  const [tabs, ...details] = screens;
  const hasDetail = details.length > 0;
  return (
    <View role="main" style={styles.panes}>
      <Pane
        isVisible={isSplitView || !hasDetail}
        style={isSplitView ? [styles.listPane, { borderRightColor: divider }] : undefined}
      >
        {tabs?.element}
      </Pane>
      <Pane isVisible={isSplitView || hasDetail} style={isSplitView ? styles.detailPane : undefined}>
        {isSplitView && !hasDetail && <BrandMark />}
        {details.map(({ key, element }, index) => (
          <DetailPane key={key} isVisible={index === details.length - 1}>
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
