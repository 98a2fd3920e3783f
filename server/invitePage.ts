import { GRANT_DAYS } from '@crosscheck/shared';

const page = (head: string, body: string) => `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>Your Crosscheck invite</title>
${head}
<style>
  :root { color-scheme: light dark; --page: #F7F8F4; --ink: #0E1113; --soft: #526056; --hero: #0E1113 }
  @media (prefers-color-scheme: dark) { :root { --page: #0E1113; --ink: #EDF1F2; --soft: #B7C0C2; --hero: #1C2124 } }
  body { margin: 0; background: var(--page); color: var(--ink); font: 1rem/1.5 system-ui, sans-serif }
  main { display: grid; gap: 20px; max-width: 390px; margin: auto; padding: 48px 20px }
  h1 { margin: 0; font-size: 1.7rem; line-height: 1.2; letter-spacing: -0.02em }
  p { margin: 0; color: var(--soft) }
  section { padding: 20px; border-radius: 24px; background: var(--hero); font-family: ui-monospace, monospace }
  small { display: block; color: #B7C0C2; font-size: 0.7rem; letter-spacing: 0.1em; text-transform: uppercase }
  strong { color: #A8E05F; font-size: 2rem; font-weight: 500; letter-spacing: 0.1em; user-select: all }
  a { padding: 16px; border-radius: 28px; background: #A8E05F; color: #0E1113; font-weight: 700; text-align: center; text-decoration: none }
</style>
<main>${body}</main>
</html>`;

/** The code must have passed `inviteCodeSchema`, which lets through only letters and digits. */
export function invitePage(code: string, publicUrl: string): string {
  const offer = `${GRANT_DAYS} free days of Crosscheck Pro`;
  return page(
    `<meta property="og:title" content="${offer}">
<meta property="og:url" content="${encodeURI(publicUrl.replace(/\/+$/, ''))}/invite/${code}">`,
    `<h1>${offer}</h1>
<p>A colleague invited you to Crosscheck, the offline roster app for cabin crew. Redeem their code and you both get the days.</p>
<section><small>Invite code</small><strong>${code}</strong></section>
<a href="crosscheck://invite/${code}">Open in Crosscheck</a>
<p>No app yet? Install Crosscheck, then open this link again or enter the code under Profile → Redeem code.</p>`,
  );
}

export const BROKEN_INVITE_PAGE = page(
  '',
  '<h1>This invite link is incomplete</h1><p>Ask your colleague to share it again, or to tell you their code.</p>',
);
