// Fills its parent and, on desktop, receives the files that are dropped on it.
import { useEffect, useEffectEvent, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { CORNER_RADIUS } from '../../config/designTokens';
import { usePalette } from '../../context/PaletteContext';
import type { NamedFile } from '../../types/media';

export function FileDropArea({
  onFiles,
  children,
}: PropsWithChildren<{ onFiles?(files: NamedFile[]): void }>): ReactNode {
  const { text, selectedFill } = usePalette();
  const areaRef = useRef<View & HTMLElement>(null);
  const [isTarget, setIsTarget] = useState(false);
  const handleDragEvent = useEffectEvent((event: DragEvent) => {
    const { type, dataTransfer } = event;
    if (!onFiles || !dataTransfer?.types.includes('Files')) return;
    event.preventDefault();
    dataTransfer.dropEffect = 'copy';
    if (type === 'drop')
      onFiles([...dataTransfer.files].map((file) => ({ content: file, fileName: file.name, mime: file.type })));
    else setIsTarget(true);
  });

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const area: HTMLElement = areaRef.current!;
    const controller = new AbortController();
    const { signal } = controller;
    for (const type of ['dragover', 'drop'] as const)
      area.addEventListener(type, (event) => handleDragEvent(event), { signal });
    // Captures, because the editor keeps a drop on its text to itself.
    for (const type of ['dragleave', 'drop'])
      area.addEventListener(type, () => setIsTarget(false), { signal, capture: true });
    return () => controller.abort();
  }, []);

  return (
    <View ref={areaRef} style={styles.area}>
      {children}
      {isTarget && <View style={[styles.highlight, { borderColor: text.accent, backgroundColor: selectedFill }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  highlight: {
    position: 'absolute',
    inset: 4,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderRadius: CORNER_RADIUS.row,
    pointerEvents: 'none',
  },
});
