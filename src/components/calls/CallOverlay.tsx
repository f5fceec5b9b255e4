// The active call, mounted beside the navigator.
import type { ComponentType } from 'react';

export const CallOverlay: ComponentType = () => null;
