// The active call, mounted beside the navigator. Its screens load with the first call.
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useAccountClient } from '../../context/AccountContext';
import { ScreenIdContext } from '../../context/ScreenContext';
import { CALL_SCREEN_ID } from '../../domain/navigation/appLocation';
import { CallLayer } from './lazyCallViews';

export function CallOverlay(): ReactNode {
  const state = useStore(useAccountClient().calls.store);
  return (
    state.call && (
      <ScreenIdContext value={CALL_SCREEN_ID}>
        <CallLayer key={state.call.id} {...state} />
      </ScreenIdContext>
    )
  );
}
