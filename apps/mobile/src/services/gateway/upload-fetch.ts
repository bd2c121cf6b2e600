import type { AppPlatform } from '../platform/app-platform';

/** `fetch` reports no upload progress. `XMLHttpRequest` does, in browsers and in React Native. */
export function createUploadFetch(onProgress: (sentRatio: number) => void): AppPlatform['fetch'] {
  return async (url, { method = 'POST', headers, body, signal }) => {
    const request = new XMLHttpRequest();
    await new Promise((resolve) => {
      request.open(method, url);
      new Headers(headers).forEach((value, name) => request.setRequestHeader(name, value));
      request.upload.addEventListener('progress', ({ loaded, total }) => {
        if (total > 0) onProgress(loaded / total);
      });
      request.addEventListener('loadend', resolve);
      signal?.addEventListener('abort', () => request.abort());
      request.send(body as XMLHttpRequestBodyInit);
    });
    if (request.status === 0) throw new Error(`Upload got no response: method=${method}`);
    return new Response(request.responseText, { status: request.status });
  };
}
