import escapeHtml from 'escape-html';
import type { PageContent } from './page-layout';

const TITLE = 'Delete your account';

function renderError(message?: string): string {
  return message ? `<p role="alert">${escapeHtml(message)}</p>` : '';
}

export function createEmailStep(email: string, errorMessage?: string): PageContent {
  return {
    title: TITLE,
    body: `<p>This removes your profile, rides, photos, bikes, posts, comments and follows, and any ride that
    is still waiting to upload from your phone. It can't be undone.</p>
    <section>
      <form method="post">
        <label for="email">E-mail address</label>
        <input id="email" name="email" type="email" autocomplete="email" required value="${escapeHtml(email)}">
        ${renderError(errorMessage)}
        <button>Send code</button>
      </form>
    </section>`,
  };
}

export function createCodeStep(email: string, errorMessage?: string): PageContent {
  return {
    title: TITLE,
    body: `<p>We sent a code to <strong>${escapeHtml(email)}</strong>. Enter it to delete the account for good.</p>
    <section>
      <form method="post">
        <input type="hidden" name="email" value="${escapeHtml(email)}">
        <label for="code">6-digit code</label>
        <input id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required>
        ${renderError(errorMessage)}
        <button class="destructive">Delete my account</button>
      </form>
      <p>No code? <a href="delete-account">Start again</a></p>
    </section>`,
  };
}

export const ACCOUNT_DELETED_PAGE: PageContent = {
  title: 'Account deleted',
  body: `<p>This server no longer has an account for that address. The app erases what is stored on your phone
    when you next open it online.</p>`,
};
