import { useEffect, useRef, type ReactElement } from 'react';
import type { DocumentViewProps } from './DocumentView';

/** The browser fetches those that failed, and has the others in memory. A background needs a new fragment for that. */
function retryPictures(page: Document | null | undefined, attempt: number): void {
  page?.querySelectorAll('img').forEach((picture) => picture.replaceWith(picture.cloneNode()));
  page?.querySelectorAll<HTMLElement>('[style]').forEach(({ style }) => {
    style.backgroundImage = style.backgroundImage.replace(/(#\d+)?"\)$/, `#${attempt}")`);
  });
}

export function DocumentView({ html, label, background, pictureAttempt, onLink }: DocumentViewProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  useEffect(() => retryPictures(frame.current?.contentDocument, pictureAttempt), [pictureAttempt]);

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
      ref={frame}
      title={label}
      srcDoc={html}
      // No scripts run inside. The same origin only lets this page hear the clicks.
      sandbox="allow-same-origin"
      style={{ flex: 1, border: 0, background }}
      onLoad={(event) => adopt(event.currentTarget.contentDocument)}
    />
  );
}
