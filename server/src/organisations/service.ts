import {
  invalidFields,
  locales,
  newPersonSchema,
  Refusal,
  textUpTo,
  type FormKind,
  type StepRule,
} from '@hr-approval/core';
import { v7 as uuid } from 'uuid';
import { z } from 'zod';

import { recordAudit } from '../audit/record-audit';
import { issueInvitation, type Invitation } from '../auth/access-service';
import { recordFirstChains } from '../chains/chain-service';
import type { Database } from '../db/database';
import { violatedConstraint } from '../db/errors';
import {
  insertFirstAdministrator,
  insertFormType,
  insertOrganisation,
  selectOrganisation,
  type Organisation,
} from './queries';

function isTimeZone(name: string): boolean {
  try {
    // PostgreSQL reads a bare offset with the opposite sign.
    return /^[A-Za-z]/.test(new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

const newOrganisationSchema = z.object({
  code: textUpTo(40).regex(/^[\p{L}\p{N}][\p{L}\p{M}\p{N}._-]*$/u, 'Use letters, digits, ".", "-" and "_"'),
  name: textUpTo(200).min(1, 'Must not be empty'),
  timezone: z.string().trim().refine(isTimeZone, 'Not a time zone name, such as Europe/Istanbul'),
  adminName: newPersonSchema.shape.displayName,
  adminLogin: newPersonSchema.shape.login,
  adminLocale: z.enum(locales).default('tr'),
});
export type NewOrganisation = z.input<typeof newOrganisationSchema>;

interface CreatedOrganisation extends Organisation {
  adminId: string;
  formTypeIds: Record<FormKind, string>;
  invitation: Invitation;
}

const hrStep: StepRule = { resolver: 'role', roleName: 'hr' };

export function findOrganisation(database: Database, code: string): Promise<Organisation | undefined> {
  return selectOrganisation(database.unscoped, code);
}

/** Makes an organisation with a form type of each kind and its first administrator. */
export async function createOrganisation(
  database: Database,
  input: NewOrganisation,
  now?: Date,
): Promise<CreatedOrganisation> {
  const parsed = newOrganisationSchema.safeParse(input);
  if (!parsed.success) {
    throw invalidFields(parsed.error.issues.map(({ path, message }) => ({ field: path.join('.'), message })));
  }
  const { adminName, adminLogin, adminLocale, ...details } = parsed.data;
  const organisation = { id: uuid(), ...details };

  try {
    return await database.inNewOrganisation(
      { orgId: organisation.id, now },
      (db) => insertOrganisation(db, organisation),
      async (scope) => {
        const [leave, disciplinary, adminId] = await Promise.all([
          insertFormType(scope, { kind: 'leave', name: 'Leave', steps: [{ resolver: 'manager' }, hrStep] }),
          insertFormType(scope, { kind: 'disciplinary', name: 'Disciplinary', steps: [hrStep] }),
          insertFirstAdministrator(scope, { name: adminName, login: adminLogin, locale: adminLocale }),
        ]);
        await recordFirstChains(scope);
        await recordAudit(scope, {
          action: 'organisation.created',
          targetId: organisation.id,
          targetName: organisation.name,
          after: { ...details, administrator: adminName },
        });
        const invitation = await issueInvitation(scope, adminId);
        return { ...organisation, adminId, formTypeIds: { leave, disciplinary }, invitation };
      },
    );
  } catch (error) {
    if (violatedConstraint(error) !== 'organisations_code_key_key') throw error;
    throw new Refusal('name_taken', `An organisation with the code ${organisation.code} already exists.`);
  }
}
