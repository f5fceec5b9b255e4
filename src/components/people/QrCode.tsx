// A QR code. It is black on white in both color schemes, because scanners need that.
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { encode } from 'uqr';
import { CORNER_RADIUS } from '../../config/designTokens';

const MAX_SIDE = 230;
const QUIET_ZONE_MODULE_COUNT = 4;

/** One rectangle for each horizontal run of dark modules. */
function computeCodeLayout(text: string) {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT });
  const moduleSide = Math.floor(MAX_SIDE / size);
  const rectangles = data.flatMap((modules, rowIndex) =>
    [...modules.map(Number).join('').matchAll(/1+/g)].map(({ 0: run, index }) => ({
      top: rowIndex * moduleSide,
      left: index * moduleSide,
      width: run.length * moduleSide,
      height: moduleSide,
    })),
  );
  return { rectangles, side: size * moduleSide };
}

export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const { rectangles, side } = useMemo(() => computeCodeLayout(text), [text]);
  return (
    <View accessible role="img" aria-label={label} style={[styles.code, { width: side, height: side }]}>
      {rectangles.map((rectangle, index) => (
        <View key={index} style={[styles.run, rectangle]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: CORNER_RADIUS.row, backgroundColor: 'white' },
  run: { position: 'absolute', backgroundColor: 'black' },
});
