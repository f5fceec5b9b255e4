// Whether the user can see the calling component's screen.
import { useStore } from 'zustand';
import { useNavigationStore } from '../context/AccountContext';
import { useScreenId } from '../context/ScreenContext';
import { listVisibleScreenIds } from '../stores/navigationStore';

export function useIsScreenVisible(): boolean {
  const screenId = useScreenId();
  return useStore(useNavigationStore(), (state) => !screenId || listVisibleScreenIds(state).includes(screenId));
}
