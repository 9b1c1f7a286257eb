import { organisation } from './001-organisation';
import { forms } from './002-forms';
import { signIn } from './003-sign-in';
import { chainVersions } from './004-chain-versions';
import { outbox } from './005-outbox';

/** Applied in this order, each once. */
export const migrations: Record<string, string> = {
  '001-organisation': organisation,
  '002-forms': forms,
  '003-sign-in': signIn,
  '004-chain-versions': chainVersions,
  '005-outbox': outbox,
};
