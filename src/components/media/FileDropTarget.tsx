// Phones attach through the pickers only.
import type { ComponentType } from 'react';

export const FileDropTarget: ComponentType = () => null;
