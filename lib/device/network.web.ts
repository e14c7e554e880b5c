// NetInfo listens only to navigator.connection where that exists, which misses some changes.
export function watchConnection(onChange: (isConnected: boolean) => void): () => void {
  const watching = new AbortController();
  const report = (): void => onChange(navigator.onLine);
  for (const event of ['online', 'offline']) window.addEventListener(event, report, { signal: watching.signal });
  report();
  return () => watching.abort();
}
