import { z } from 'zod';

import { idParams } from './common';
import { defineEndpoints } from './endpoint';
import { attachmentSchema } from './form-views';

export const attachmentMaxBytes = 10 * 1024 * 1024;

/** The types that may be attached, each with its file endings. The first is the usual one. */
export const attachmentTypes: Record<string, string[]> = {
  'application/pdf': ['pdf'],
  'image/jpeg': ['jpg', 'jpeg'],
  'image/png': ['png'],
  'image/heic': ['heic', 'heif'],
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document': ['docx'],
};

const attachmentChangeSchema = attachmentSchema.extend({ formVersion: z.int() });
export type AttachmentChange = z.infer<typeof attachmentChangeSchema>;

export const attachmentEndpoints = defineEndpoints({
  upload: {
    method: 'POST',
    path: '/forms/:id/attachments',
    summary: 'Attach a file to a draft or a returned form',
    access: 'member',
    params: idParams,
    upload: true,
    response: attachmentChangeSchema,
    status: 201,
  },
  download: {
    method: 'GET',
    path: '/attachments/:id',
    summary: "An attachment's bytes",
    access: 'member',
    params: idParams,
    produces: 'application/octet-stream',
  },
  remove: {
    method: 'DELETE',
    path: '/attachments/:id',
    summary: 'Delete an attachment and its stored file',
    access: 'member',
    params: idParams,
    response: attachmentChangeSchema,
  },
});
