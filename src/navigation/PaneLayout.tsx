// Lays the stack out as a list pane and a detail pane: side by side in the split view, otherwise one at a time.
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BrandMark } from '../components/common/BrandPanel';
import { Pane } from '../components/common/Pane';
import { useFocusRestoration } from '../components/common/screenFocus';
import { LAYOUT } from '../config/designTokens';
import { usePalette } from '../context/PaletteContext';
import { useIsSplitView } from '../hooks/useIsSplitView';

export interface ScreenDescriptor {
  route: { key: string };
  render(): ReactNode;
}

function DetailPane(props: PropsWithChildren<{ isVisible: boolean }>): ReactNode {
  useFocusRestoration(true);
  return <Pane {...props} />;
}

/** `stack` starts with the tabs. */
export function PaneLayout({ stack }: { stack: ScreenDescriptor[] }): ReactNode {
  const isSplitView = useIsSplitView();
  const { divider } = usePalette();
  const [tabs, ...details] = stack;
  const hasDetail = details.length > 0;
  return (
    <View role="main" style={styles.panes}>
      <Pane
        isVisible={isSplitView || !hasDetail}
        style={isSplitView ? [styles.listPane, { borderRightColor: divider }] : undefined}
      >
        {tabs!.render()}
      </Pane>
      <Pane isVisible={isSplitView || hasDetail} style={isSplitView ? styles.detailPane : undefined}>
        {isSplitView && !hasDetail && <BrandMark />}
        {details.map((descriptor) => (
          <DetailPane key={descriptor.route.key} isVisible={descriptor === details.at(-1)}>
            {descriptor.render()}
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
