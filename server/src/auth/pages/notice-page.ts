import type { Language } from '@hr-approval/core';

import { html } from './html';
import { heading, page } from './layout';
import { wording } from './wording';

type Notice = keyof (typeof wording)[Language]['notices'];

/** A dead end, with what to do next. `detail` is for whoever is asked to help. */
export function noticePage(language: Language, notice: Notice, detail?: string): string {
  const { notices, signIn } = wording[language];
  const { title, body } = notices[notice];
  const content = html`${heading(title, body)} ${detail && html`<p class="hint" lang="en">${detail}</p>`}
  ${notice === 'deadLink' && html`<a class="button" href="/app/">${signIn}</a>`}`;
  return page(language, title, content, { switchable: notice === 'deadLink' });
}
