import { hash } from 'node:crypto';

import { locales, oidcClients, type Language } from '@hr-approval/core';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { html, Markup } from './html';
import { styles } from './styles';
import { wording } from './wording';

export const appScheme = new URL(oidcClients.native.redirectUri).protocol;

// The pages work without it. It reveals a password, and drops the second half of a double tap.
const script = `
for (const toggle of document.querySelectorAll('.secret button')) {
  const input = toggle.previousElementSibling;
  toggle.hidden = false;
  toggle.onclick = () => {
    const reveal = input.type === 'password';
    input.type = reveal ? 'text' : 'password';
    toggle.textContent = reveal ? toggle.dataset.hide : toggle.dataset.show;
  };
}
let sentAt = 0;
addEventListener('submit', (event) => {
  if (Date.now() - sentAt < 5000) event.preventDefault();
  else sentAt = Date.now();
});`;

const source = (text: string): string => `'sha256-${hash('sha256', text, 'base64')}'`;
const styleElement = new Markup(`<style>${styles}</style>`);
const scriptElement = new Markup(`<script>${script}</script>`);

export const pageHeaders = {
  'content-type': 'text/html; charset=utf-8',
  'cache-control': 'no-store',
  'content-security-policy': [
    `default-src 'none'`,
    `img-src data:`,
    `style-src ${source(styles)}`,
    `script-src ${source(script)}`,
    // Browsers hold the redirect that follows a form to this list too. The last two are Expo Go's.
    `form-action 'self' ${appScheme} exp: exps:`,
    `frame-ancestors 'none'`,
    `base-uri 'none'`,
  ].join('; '),
};

export function sendPage(reply: FastifyReply, status: number, page: string): FastifyReply {
  return reply.code(status).headers(pageHeaders).send(page);
}

/** The first known language in lists such as `ui_locales` and `Accept-Language`. */
export function chooseLanguage(...lists: (string | undefined)[]): Language {
  const wanted = lists.flatMap((list) => list?.toLowerCase().split(/[\s,]+/) ?? []).map((tag) => tag.split(/[-_;]/)[0]);
  return wanted.find((tag): tag is Language => locales.includes(tag as Language)) ?? 'en';
}

/** The page's own switch comes first, and the browser's language last. */
export function languageOf(request: FastifyRequest, ...preferred: (string | undefined)[]): Language {
  const { lang = '' } = request.query as { lang?: unknown };
  return chooseLanguage(String(lang), ...preferred, request.headers['accept-language']);
}

/** Only a page that can be loaded again is `switchable` to the other language. */
export function page(language: Language, title: string, content: Markup, { switchable = false } = {}): string {
  const { productName } = wording[language];
  const other = language === 'tr' ? 'en' : 'tr';
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <link rel="icon" href="data:," />
        <title>${title} · ${productName}</title>
        ${styleElement}
      </head>
      <body>
        <header>
          <svg viewBox="14 14 80 80" fill="none" stroke-linecap="round" aria-hidden="true">
            <rect x="14" y="14" width="80" height="80" rx="18" fill="currentColor" />
            <rect x="34" y="29" width="40" height="50" rx="6" fill="#fff" />
            <path d="M42 39h24M42 46h14" stroke="#f3bda6" stroke-width="3" />
            <path d="m43 62 8 8 15-16" stroke="#ca4f1a" stroke-width="5.5" stroke-linejoin="round" />
          </svg>
          <span>${productName}</span>
          ${switchable && html`<a href="?lang=${other}" lang="${other}">${wording[other].languageName}</a>`}
        </header>
        <main>${content}</main>
        ${scriptElement}
      </body>
    </html>`.text;
}

export function heading(title: string, subtitle?: string): Markup {
  return html`<hgroup>
    <h1>${title}</h1>
    ${subtitle && html`<p>${subtitle}</p>`}
  </hgroup>`;
}

export function faultMessage(text: string | false | undefined): Markup {
  return text ? html`<p id="fault" class="fault" role="alert">${text}</p>` : html``;
}

/** The attributes of the field that `faultMessage` is about. */
export const faulty = html`aria-invalid="true" aria-describedby="fault" autofocus`;

export function passwordField(language: Language, label: string, attributes: Markup): Markup {
  const { show, hide } = wording[language];
  return html`<div class="field">
    <label for="password">${label}</label>
    <div class="secret">
      <input id="password" name="password" type="password" autocapitalize="none" required ${attributes} />
      <button type="button" data-show="${show}" data-hide="${hide}" hidden>${show}</button>
    </div>
  </div>`;
}
