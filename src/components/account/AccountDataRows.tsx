// The export and account deletion rows under Me.
import type { ComponentType } from 'react';

export const AccountDataRows: ComponentType = () => null;
