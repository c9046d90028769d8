import { readFileSync } from 'node:fs';
import escapeHtml from 'escape-html';
import addressparser from 'nodemailer/lib/addressparser';
import type { Settings } from '../config/settings';

const STYLESHEET = readFileSync(new URL('page.css', import.meta.url), 'utf8');

const BRAND_MARK = `<svg width="44" height="44" viewBox="-12 -12 124 124" aria-hidden="true">
  <path d="M29 60V21H53C74 21 74 48 53 48H47H56C80 48 80 79 56 79H47" fill="none" stroke="currentColor"
    stroke-width="11" stroke-linecap="round" stroke-linejoin="round"/>
  <circle cx="29" cy="79" r="7.5" fill="currentColor"/>
</svg>`;

/** Both fields are HTML, so any request input in them must be escaped already. */
export interface PageContent {
  title: string;
  body: string;
}

function getContactAddress({ OPERATOR_EMAIL, MAIL_FROM }: Settings): string {
  return OPERATOR_EMAIL ?? addressparser(MAIL_FROM)[0]?.address ?? MAIL_FROM;
}

/** Links are relative, so the pages also work behind a proxy that adds a path prefix. */
export function renderPage(settings: Settings, { title, body }: PageContent): string {
  const contactAddress = escapeHtml(getContactAddress(settings));
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${title} · Bendline</title>
  <link rel="icon" href="data:,">
  <style>${STYLESHEET}</style>
</head>
<body>
  <header>${BRAND_MARK} Bendline</header>
  <main>
    <h1>${title}</h1>
    ${body}
    <section>
      <h2>Contact</h2>
      <p>Write to the operator of this server at <a href="mailto:${contactAddress}">${contactAddress}</a>.</p>
    </section>
  </main>
  <nav aria-label="More pages">
    <a href="community-rules">Community rules</a>
    <a href="privacy">Privacy</a>
    <a href="delete-account">Delete account</a>
  </nav>
</body>
</html>`;
}
