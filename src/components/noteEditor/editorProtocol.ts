// What the app and the editor page send each other. On phones it crosses an asynchronous JSON bridge, in order.
import type { InlineFormat } from '../../domain/favorite/noteInline';
import type { ChangePacket } from './changeChannel';

export type LineFormat = 'heading' | 'bulletList' | 'numberedList' | 'todo';
export type NoteFormat = LineFormat | InlineFormat | 'quote' | 'rule' | 'indent' | 'outdent';
export type EditorCommand = NoteFormat | 'undo' | 'redo' | 'focus' | 'blur';
/** The offset of a done to-do's `x`, and who ticked it. */
export type TickAuthorName = [offset: number, name: string];

export interface EditorStatus {
  canUndo: boolean;
  canRedo: boolean;
  /** Those at the caret. */
  formats: NoteFormat[];
}

export type HostMessage =
  | { type: 'load'; body: string; tickAuthorNames: TickAuthorName[] }
  | { type: 'changes'; packet: ChangePacket; tickAuthorNames?: TickAuthorName[]; isUndoable?: boolean }
  | { type: 'command'; command: EditorCommand }
  | { type: 'insertAttachment'; text: string };

export type PageEvent =
  | { type: 'ready' }
  | { type: 'changes'; packet: ChangePacket }
  | { type: 'status'; status: EditorStatus }
  | { type: 'openUrl'; url: string }
  /** Across the bridge, `content` is Base64. */
  | { type: 'files'; files: { content: Blob | string; fileName: string; mime: string }[] };

export interface AttachmentAppearance {
  name: string;
  /** The size, or the state of the download. */
  detail: string;
  uri?: string;
  width?: number;
  height?: number;
}

export interface PageSettings {
  isReadOnly: boolean;
  labels: Record<'body' | 'placeholder' | 'todo' | 'openChat', string>;
  /** By attachment id. The page loads no other address. */
  attachments: Record<string, AttachmentAppearance>;
}
