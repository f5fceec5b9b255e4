// Schemas of a shared note's documents, and the contract of its function.
import { z } from 'zod/v3';
import { defineCallable } from '../common/callableContract';
import { documentIdSchema, uuidSchema } from '../common/inputSchemas';
import { attachmentSchema } from '../message/messageDecoder';
import type { DocumentSchema } from '../sync/documentSchemas';
import type { SharedNote, SharedNoteVersion, UpdateDocument } from './sharedNote';

export const sharedNoteSchema: DocumentSchema<SharedNote> = z
  .object({
    id: z.string(),
    conversationId: z.string(),
    creatorId: z.string(),
    memberIds: z.array(z.string()),
    title: z.string(),
    objectKeys: z.array(z.string()),
    revision: z.number(),
    editedAt: z.number(),
    droppedClientIds: z.array(z.number()),
    deletedAt: z.number().nullable(),
    isPurged: z.boolean(),
  })
  .passthrough();

/** The rules guarantee these fields. Whether `update` is valid shows only when it is applied. */
export const updateDocumentSchema: DocumentSchema<UpdateDocument> = z.object({
  id: z.string(),
  update: z.string().catch(''),
  authorId: z.string().optional(),
  clientId: z.number().optional(),
  serverUpdatedAt: z.number(),
});

export const sharedNoteVersionSchema: DocumentSchema<SharedNoteVersion> = z.object({
  id: z.string(),
  title: z.string(),
  bodyMarkdown: z.string(),
  attachments: z.array(attachmentSchema),
  savedAt: z.number(),
  editorId: z.string(),
});

/** `refresh` derives the note's document from its updates, and compacts them when there are many. */
const actionSchema = z.enum(['create', 'refresh', 'delete', 'restore']);
export type SharedNoteAction = z.infer<typeof actionSchema>;

export const updateSharedNoteContract = defineCallable()(
  'updateSharedNote',
  z.object({ conversationId: documentIdSchema, noteId: uuidSchema, action: actionSchema }),
);
