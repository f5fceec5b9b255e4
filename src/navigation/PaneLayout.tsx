// Lays the screens out as a list, a main pane and a side panel. They are siblings at every width, so a resize remounts none.
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { BrandMark } from '../components/common/BrandPanel';
import { Pane } from '../components/common/Pane';
import { useFocusRestoration } from '../components/common/screenFocus';
import { LAYOUT } from '../config/designTokens';
import { useNavigationStore } from '../context/AccountContext';
import { usePalette } from '../context/PaletteContext';
import { getCurrentStack, getPlacement, getScreenId, listShownScreenIds } from '../domain/navigation/appLocation';
import type { DetailRoute } from '../types/routes';

const LIST_WIDTH = LAYOUT.tabRailWidth + LAYOUT.listPaneWidth;

interface ScreenDescriptor {
  route: { name: string };
  render(): ReactNode;
}

function DetailPane(props: ComponentProps<typeof Pane>): ReactNode {
  useFocusRestoration();
  return <Pane {...props} />;
}

/** `descriptors` starts with the tabs. */
export function PaneLayout({ descriptors: [tabs, ...details] }: { descriptors: ScreenDescriptor[] }): ReactNode {
  const [location, paneCount] = useStore(
    useNavigationStore(),
    useShallow((state) => [state.location, state.paneCount] as const),
  );
  const { left, right } = useSafeAreaInsets();
  const borderStyle = { borderColor: usePalette().divider };
  const shownIds = listShownScreenIds(location, paneCount);

  function renderDetail(route: DetailRoute, index: number, stack: DetailRoute[]): ReactNode {
    // A conversation restores itself from stored state, so it does not stay mounted in another tab.
    if (route.name === 'Conversation' && stack !== getCurrentStack(location)) return null;
    const screenId = getScreenId(route);
    const placement = getPlacement(stack, index, paneCount)!;
    const hasPanel = placement === 'main' && getPlacement(stack, index + 1, paneCount) === 'panel';
    return (
      <DetailPane
        key={screenId}
        isVisible={shownIds.includes(screenId)}
        style={[styles.pane, styles[placement], hasPanel && styles.besidePanel, borderStyle]}
      >
        {details.find((descriptor) => getScreenId(descriptor.route as DetailRoute) === screenId)?.render()}
      </DetailPane>
    );
  }

  return (
    <View role="main" style={[styles.panes, { marginLeft: left, marginRight: right }]}>
      <Pane
        isVisible={shownIds.includes(location.tab)}
        style={[styles.pane, paneCount > 1 ? styles.list : styles.window, borderStyle]}
      >
        {tabs!.render()}
      </Pane>
      {paneCount > 1 && shownIds.at(-1) === location.tab && (
        <View style={[styles.pane, styles.main, styles.emptyMain]}>
          <BrandMark />
        </View>
      )}
      {Object.values(location.stacks).flatMap((stack) => stack.map(renderDetail))}
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1 },
  pane: { position: 'absolute', top: 0, bottom: 0 },
  window: { left: 0, right: 0 },
  list: { left: 0, width: LIST_WIDTH, borderRightWidth: 1 },
  main: { left: LIST_WIDTH, right: 0 },
  emptyMain: { justifyContent: 'center' },
  besidePanel: { right: LAYOUT.sidePanelWidth },
  panel: { right: 0, width: LAYOUT.sidePanelWidth, borderLeftWidth: 1 },
});
