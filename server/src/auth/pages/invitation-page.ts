import type { Language } from '@hr-approval/core';

import type { Invitee } from '../credential-queries';
import { html } from './html';
import { appScheme, faultMessage, faulty, heading, page, passwordField } from './layout';
import { wording } from './wording';

export function invitationPage(language: Language, invitee: Invitee, refused: boolean): string {
  const words = wording[language];
  const attributes = html`autocomplete="new-password" ${refused ? faulty : html`aria-describedby="hint"`}`;
  // The hidden field tells a password manager whose password this is.
  const content = html`${heading(words.choosePassword, `${invitee.displayName} · ${invitee.organisationName}`)}
    <form method="post" novalidate>
      <input autocomplete="username" value="${invitee.login}" readonly hidden />
      ${passwordField(language, words.newPassword, attributes)}
      ${refused ? faultMessage(words.badPassword) : html`<p id="hint" class="hint">${words.passwordHint}</p>`}
      <button type="submit">${words.savePassword}</button>
    </form>`;
  return page(language, words.choosePassword, content, { switchable: true });
}

export function passwordSetPage(language: Language, invitee: Invitee): string {
  const words = wording[language];
  const content = html`${heading(words.passwordSet, words.passwordSetHint)}
    <dl>
      <div>
        <dt>${words.code}</dt>
        <dd>${invitee.organisationCode}</dd>
      </div>
      <div>
        <dt>${words.login}</dt>
        <dd>${invitee.login}</dd>
      </div>
    </dl>
    <a class="button" href="/app/">${words.openInBrowser}</a>
    <a class="button plain" href="${appScheme}//">${words.openApp}</a>`;
  return page(language, words.passwordSet, content);
}
