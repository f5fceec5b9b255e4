// The active call, mounted beside the navigator. Its screens load with the first call.
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../../context/AccountContext';
import { createLazyComponent } from '../common/createLazyComponent';

const CallLayer = createLazyComponent(async () => (await import('./CallLayer')).CallLayer);

export function CallOverlay(): ReactNode {
  const state = useStore(useAccountClient().calls.store);
  return state.call && <CallLayer key={state.call.id} {...state} />;
}
