import { z } from 'zod';

import { idSchema, versionSchema } from '../common';
import { defineEndpoints } from '../endpoint';
import { problemSchema } from '../problems';
import { moveLimit } from './records';

/** A field that is left out stays as it is; null clears it. */
const destination = { managerId: idSchema.nullish(), unitId: idSchema.nullish() };

const movePreviewBody = z.object({ userIds: z.array(idSchema).min(1).max(moveLimit), ...destination });
export type MovePlan = z.infer<typeof movePreviewBody>;

const moveBody = z.object({
  people: z
    .array(z.object({ id: idSchema, version: versionSchema }))
    .min(1)
    .max(moveLimit),
  ...destination,
  moveForms: z.boolean().default(false),
});
export type Move = z.infer<typeof moveBody>;

const moveEffectSchema = z.object({
  /** Those whose manager or unit changes. */
  people: z.int(),
  /** Others who come under the new manager because their own manager moves. */
  followers: z.int(),
  /** Forms waiting on an old manager, as far as the reader may know of them. */
  waitingForms: z.int(),
});
export type MoveEffect = z.infer<typeof moveEffectSchema>;

export const moveEndpoints = defineEndpoints({
  previewMove: {
    method: 'POST',
    path: '/admin/users/move/preview',
    summary: 'What a move would do, or why it would be refused',
    access: 'admin',
    mode: 'read',
    body: movePreviewBody,
    response: moveEffectSchema.extend({ problem: problemSchema.nullable() }),
  },
  move: {
    method: 'POST',
    path: '/admin/users/move',
    summary: 'Give several people a new manager or unit, all or none',
    access: 'admin',
    mode: 'restructure',
    body: moveBody,
    response: moveEffectSchema,
  },
});
