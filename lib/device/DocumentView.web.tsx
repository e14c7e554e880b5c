import type { ReactElement } from 'react';
import type { DocumentViewProps } from './DocumentView';

export function DocumentView({ html, label, background, onLink }: DocumentViewProps): ReactElement {
  const adopt = (page: Document | null): void => {
    document.fonts.forEach((face) => page?.fonts.add(face));
    page?.addEventListener('click', (event) => {
      const url = (event.target as Element).closest('a')?.href;
      if (!url) return;
      event.preventDefault();
      onLink(url);
    });
  };
  return (
    <iframe
      // A new frame for new content: reloading one would add a step to the browser's history.
      key={html}
      title={label}
      srcDoc={html}
      // No scripts run inside. The same origin only lets this page hear the clicks.
      sandbox="allow-same-origin"
      style={{ flex: 1, border: 0, background }}
      onLoad={(event) => adopt(event.currentTarget.contentDocument)}
    />
  );
}
