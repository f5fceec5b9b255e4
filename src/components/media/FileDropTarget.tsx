// Phones attach through the pickers only.
import type { ComponentType } from 'react';
import type { FileDropTargetProps } from './mediaProps';

export const FileDropTarget: ComponentType<FileDropTargetProps> = () => null;
