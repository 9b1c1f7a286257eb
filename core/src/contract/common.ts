import { z } from 'zod';

export const idSchema = z.guid().toLowerCase();
export const idParams = z.object({ id: idSchema });
export const versionSchema = z.int32().min(0);
export const instantSchema = z.iso.datetime();

/** `YYYY-MM-DD`: a day on the wall calendar, never an instant. Such strings sort as dates. */
export type CalendarDate = string;
export const calendarDateSchema = z.iso.date().refine((date) => date >= '1970' && date < '2200', 'Out of range');

/** Trimmed text that PostgreSQL can store, which rules out NUL and half a surrogate pair. */
export function textUpTo(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxLength)
    .refine((text) => !/[\0\ud800-\udfff]/u.test(text), 'Holds a character that cannot be stored');
}

export const locales = ['tr', 'en'] as const;
export type Language = (typeof locales)[number];

export const roles = ['employee', 'approver', 'hr', 'admin'] as const;
export type Role = (typeof roles)[number];

export const formKinds = ['leave', 'disciplinary'] as const;
export type FormKind = (typeof formKinds)[number];

export const leaveTypes = ['annual', 'sick', 'unpaid', 'excuse'] as const;
export type LeaveType = (typeof leaveTypes)[number];

export const personRefSchema = z.object({ id: idSchema, displayName: z.string() });
export type PersonRef = z.infer<typeof personRefSchema>;

export const pageQuery = z.object({
  cursor: z.string().max(600).optional(),
  limit: z.coerce.number<number>().int().min(1).max(200).default(50),
});
export type PageQuery = z.infer<typeof pageQuery>;

export const searchQuery = pageQuery.extend({ q: textUpTo(100).optional() });

/** A switch in a query string, as in `?inbox=1`. */
export const flagSchema = z.literal('1').optional();

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function pageOf<T extends z.ZodType>(
  item: T,
): z.ZodObject<{ items: z.ZodArray<T>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
