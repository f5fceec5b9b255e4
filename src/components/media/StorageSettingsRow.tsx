// The Storage row under Me.
import type { ComponentType } from 'react';

export const StorageSettingsRow: ComponentType = () => null;
