import { CODE_LIFETIME_MINUTES } from 'domain/signIn';

import type { MailMessage } from './Mailer';

const HEADING = 'Your sign-in code';
const INSTRUCTION = `Enter it in Spoke within ${CODE_LIFETIME_MINUTES} minutes. It works once.`;
const SECURITY_NOTE =
  "Didn't ask for a code? You can ignore this e-mail. Nobody can sign in without it, and we'll never ask you to share it.";
const TAGLINE = 'Five minutes of speaking practice a day.';

const FONT_FAMILY =
  "-apple-system, 'Plus Jakarta Sans', 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

// Mail clients need tables and inline styles. The message loads no remote content.
function renderHtml(code: string): string {
  return `<!doctype html>
<html lang="en-GB">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<meta name="format-detection" content="telephone=no">
<title>${HEADING}</title>
<style>
@media (prefers-color-scheme: dark) {
  .page { background: #0A0A0B !important; }
  .card { background: #161618 !important; border-color: #2E2E33 !important; color: #FAFAFA !important; }
  .brand, .code { color: #8FB4FF !important; }
  .code { background: #12233F !important; }
  .secondary { color: #A1A1AA !important; }
}
</style>
</head>
<body class="page" style="margin: 0; background: #F4F4F5;">
<table role="presentation" width="100%" cellpadding="0" cellspacing="0">
<tr><td align="center" style="padding: 32px 16px;">
  <table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="max-width: 440px; font-family: ${FONT_FAMILY}; text-align: left;">
    <tr><td class="brand" style="padding: 0 24px 16px; color: #0057DB; font-size: 22px; font-weight: 800; letter-spacing: -0.5px;">Spoke</td></tr>
    <tr><td class="card" style="padding: 24px; background: #FFFFFF; border: 1px solid #E4E4E7; border-radius: 24px; color: #18181B;">
      <h1 style="margin: 0 0 8px; font-size: 22px; line-height: 28px;">${HEADING}</h1>
      <p style="margin: 0; font-size: 15px; line-height: 22px;">${INSTRUCTION}</p>
      <p class="code" style="margin: 20px 0; padding: 20px 0 20px 8px; background: #E6EFFE; border-radius: 16px; color: #0057DB; font-size: 34px; font-weight: 700; letter-spacing: 8px; line-height: 38px; text-align: center;">${code}</p>
      <p class="secondary" style="margin: 0; color: #63636B; font-size: 13px; line-height: 18px;">${SECURITY_NOTE}</p>
    </td></tr>
    <tr><td class="secondary" style="padding: 16px 24px 0; color: #63636B; font-size: 13px; line-height: 18px;">${TAGLINE}</td></tr>
  </table>
</td></tr>
</table>
</body>
</html>`;
}

export function composeCodeMessage(email: string, code: string): MailMessage {
  return {
    to: email,
    // With the code first, a notification shows it and the keyboard offers it.
    subject: `${code} is your Spoke sign-in code`,
    text: [
      `${HEADING}: ${code}`,
      INSTRUCTION,
      SECURITY_NOTE,
      `Spoke\n${TAGLINE}`,
    ].join('\n\n'),
    html: renderHtml(code),
  };
}
