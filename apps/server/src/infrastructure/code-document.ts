import { lightColors as colors } from '@oftentold/tokens';

/** The values are inserted as HTML, so each must be a constant or a validated code. */
export interface CodeDocumentContent {
  title: string;
  code: string;
  instruction: string;
  link?: { label: string; url: string };
  footnote: string;
}

const SERIF = 'font-family:Literata,Georgia,serif';
const SANS = 'font-family:Inter,Helvetica,Arial,sans-serif';
const MONO = "font-family:'IBM Plex Mono',Menlo,Consolas,monospace";

function renderLink({ label, url }: { label: string; url: string }): string {
  return `<a href="${url}" style="display:block;margin-top:20px;padding:16px;border-radius:12px;background:${colors.primary};color:${colors.onPrimary};font-weight:600;text-align:center;text-decoration:none">${label}</a>`;
}

/** An HTML document that presents one code. It uses a table and inline styles, as mail clients require. */
export function renderCodeDocument({
  title,
  code,
  instruction,
  link,
  footnote,
}: CodeDocumentContent): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="robots" content="noindex">
<title>${title}</title>
</head>
<body style="margin:0;padding:40px 20px;background:${colors.background};color:${colors.textPrimary}">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:440px;${SANS};font-size:18px;line-height:1.5">
<tr><td style="padding-bottom:20px;${MONO};font-size:14px;letter-spacing:1.2px;color:${colors.primary}">OFTENTOLD</td></tr>
<tr><td style="padding:28px 20px;border:1px solid ${colors.border};border-top:4px solid ${colors.accent};border-radius:4px 24px;background:${colors.surface}">
<h1 style="margin:0;${SERIF};font-size:28px;line-height:1.25;font-weight:400">${title}</h1>
<p style="margin:20px 0;padding:16px 0;border-radius:12px;background:${colors.primaryContainer};color:${colors.onPrimaryContainer};${MONO};font-size:32px;letter-spacing:4px;text-align:center">${code}</p>
<p style="margin:0">${instruction}</p>
${link ? renderLink(link) : ''}
</td></tr>
<tr><td style="padding-top:20px;font-size:16px;color:${colors.textSecondary}">${footnote}</td></tr>
</table>
</body>
</html>`;
}
