// A view filled with a top-to-bottom gradient, on phones.
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { GradientViewProps } from './platformProps';

export function GradientView(props: GradientViewProps): ReactNode {
  return <LinearGradient {...props} />;
}
