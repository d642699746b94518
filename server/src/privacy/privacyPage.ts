import { PRIVACY_POLICY_SECTIONS, type PrivacyPolicySection } from '@dockmile/domain/privacyPolicy';
import { html } from 'hono/html';

import type { HtmlFragment, Page } from '../pages/renderPage';

export function createPrivacyPage(contactEmail: string): Page {
  return {
    title: 'Dockmile privacy policy',
    content: html`
      <h1>Privacy policy</h1>
      <p class="secondary">
        What Dockmile collects, who sees it, and <a href="#contact">how to have it deleted</a>.
      </p>
      ${PRIVACY_POLICY_SECTIONS.map(renderSection)}
      <section class="card" id="contact">
        <h2>Privacy contact</h2>
        <p class="secondary">
          To delete your account without the app, or to ask about your information, email
          <a href="mailto:${contactEmail}">${contactEmail}</a> from the address you sign in with.
        </p>
      </section>
    `,
  };
}

function renderSection({ title, paragraphs }: PrivacyPolicySection): HtmlFragment {
  return html`
    <section class="card">
      <h2>${title}</h2>
      ${paragraphs.map((paragraph) => html`<p class="secondary">${paragraph}</p>`)}
    </section>
  `;
}
