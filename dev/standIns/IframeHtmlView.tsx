import type { ReactNode, SyntheticEvent } from 'react';

import type { HtmlViewProps } from '../../src/adapters/types';

/** Stands in for the phone's WebView. The sandbox blocks scripts but lets the app see link clicks. */
export function IframeHtmlView({ html, title, onPressLink }: HtmlViewProps): ReactNode {
  function interceptLinks({ currentTarget }: SyntheticEvent<HTMLIFrameElement>): void {
    currentTarget.contentDocument?.querySelectorAll('a').forEach((link) => {
      link.addEventListener('click', (event) => {
        event.preventDefault();
        onPressLink(link.href);
      });
    });
  }

  return (
    <iframe
      title={title}
      srcDoc={html}
      sandbox="allow-same-origin"
      onLoad={interceptLinks}
      style={{ flex: 1, border: 0 }}
    />
  );
}
