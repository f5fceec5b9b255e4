// Requests for menus, sheets, confirmation dialogs and toasts.
import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import type { Message } from '../domain/message/message';
import type { Rectangle } from '../utils/popoverPosition';

/** Write a name as a literal, to which only `-outline` may be added: the desktop font has no other icons. */
export type IconName = keyof typeof Ionicons.glyphMap;

export interface MenuItem {
  label: string;
  icon: IconName;
  /** Shown instead of `icon`. */
  emoji?: string;
  /** Compact items come first and share one row, without visible labels. */
  isCompact?: boolean;
  isSelected?: boolean;
  isDestructive?: boolean;
  /** An error or a rejection is shown in a toast. */
  onSelect(): unknown;
}

interface MessageScoped {
  /** The overlay closes when one of these messages is recalled or deleted. */
  subjectMessages?: Message[];
}

export interface MenuRequest extends MessageScoped {
  items: MenuItem[];
  /** In window coordinates. */
  anchor: { x: number; y: number };
  /** The frame, in window coordinates, that the menu must leave visible. */
  measureSubject?(): Rectangle | undefined;
}

export interface SheetRequest extends MessageScoped {
  title: string;
  /** Files that are dropped or pasted while it is open go to its chat. */
  acceptsFiles?: boolean;
  renderContent(closeSheet: () => void): ReactNode;
}

export interface ConfirmationRequest {
  title: string;
  body: string;
  confirmLabel: string;
  icon: IconName;
  /** The default is true. */
  isDestructive?: boolean;
  /** An error or a rejection is shown in a toast. */
  onConfirm(): unknown;
}

export interface UnsavedWork {
  screenId: string;
  prompt: Pick<ConfirmationRequest, 'title' | 'body' | 'confirmLabel'>;
  /** Other work survives a change of tab, because its screen stays mounted. */
  isLostOnTabChange: boolean;
  onDiscard(): void;
}

export interface ToastRequest {
  title: string;
  body?: string;
  icon?: IconName;
  isError?: boolean;
  /** Shows a spinner and does not close by itself. */
  isPending?: boolean;
  onPress?(): void;
}
