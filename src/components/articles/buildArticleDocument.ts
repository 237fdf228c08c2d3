import type { Locale } from '../../hooks/useLocale';
import { resolveApiUrl } from '../../services/apiClient';
import type { Article } from '../../services/generated';
import { radii, spacing, type Theme } from '../../theme';
import { formatArticleMetadata } from './formatArticleMetadata';

const CONTENT_SECURITY_POLICY = "default-src 'none'; img-src *; style-src 'unsafe-inline'";

/** `article.body` is inserted as HTML, since the server has sanitised it. All other text is escaped. */
export function buildArticleDocument(article: Article, theme: Theme, locale: Locale): string {
  const title = escapeHtml(article.title);
  const cover = article.coverUrl
    ? `<img class="cover" alt="" src="${escapeHtml(resolveApiUrl(article.coverUrl))}">`
    : '';

  return `<!doctype html>
<html lang="${article.language}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
    <title>${title}</title>
    <style>${buildStyleSheet(theme)}</style>
  </head>
  <body>
    ${cover}
    <article>
      <header>
        <p class="metadata">${escapeHtml(formatArticleMetadata(article, locale))}</p>
        <h1>${title}</h1>
        <p class="summary">${escapeHtml(article.summary)}</p>
      </header>
      ${article.body}
    </article>
  </body>
</html>`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** `-apple-system-body` applies the iOS text size setting. Android's WebView applies its own by default. */
function buildStyleSheet({ colors, isDark }: Theme): string {
  return `
    html { color-scheme: ${isDark ? 'dark' : 'light'}; font: -apple-system-body; }
    body {
      margin: 0;
      font-family: -apple-system, Roboto, Inter, 'Helvetica Neue', Arial, sans-serif;
      line-height: 1.65;
      overflow-wrap: break-word;
      color: ${colors.text};
      background: ${colors.background};
    }
    body:lang(ja) { line-height: 1.85; }
    article { max-width: 40rem; margin: auto; padding: ${spacing.lg}px ${spacing.lg}px ${spacing.xxl}px; }
    article img { max-width: 100%; border-radius: ${radii.field}px; }
    .cover { display: block; width: 100%; aspect-ratio: 2; object-fit: cover; background: ${colors.inset}; }
    header { padding-bottom: ${spacing.lg}px; border-bottom: 2px solid ${colors.gold}; }
    .metadata { margin: 0; font-size: 0.8rem; color: ${colors.accent}; }
    .summary { margin: 0; color: ${colors.textMuted}; }
    h1 { margin: 0.2em 0 0.4em; font-size: 1.5rem; font-weight: 800; line-height: 1.3; }
    h2 { margin: 1.7em 0 0.6em; font-size: 1.2rem; line-height: 1.35; color: ${colors.primary}; }
    h3 { font-size: 1rem; }
    a { color: ${colors.primary}; }
    ul, ol { padding-left: 1.4em; }
    li { margin: 0.3em 0; }
    li::marker { font-weight: 700; color: ${colors.primary}; }
    hr { border: 0; border-top: 1px solid ${colors.border}; }
    blockquote { margin: 1em 0; padding: 1px ${spacing.lg}px; border-radius: ${radii.field}px; background: ${colors.accentTint}; }
    pre { white-space: pre-wrap; }
    table { width: 100%; overflow-wrap: normal; border-collapse: collapse; font-size: 0.85rem; line-height: 1.45; }
    th, td { padding: ${spacing.sm}px; border-bottom: 1px solid ${colors.border}; vertical-align: top; }
    th { background: ${colors.inset}; }
    th:not([align]) { text-align: left; }
  `;
}
