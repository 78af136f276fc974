export function watchConnection(onChange: () => void): () => void {
  const watching = new AbortController();
  window.addEventListener('online', onChange, { signal: watching.signal });
  window.addEventListener('offline', onChange, { signal: watching.signal });
  return () => watching.abort();
}
