import axios from 'axios';

/** The browser's stand-in for the phone's outbox. Blobs are held and sent off the main thread. */
export function createBrowserOutbox() {
  let parts = [];

  return {
    append: async (bytes) => void parts.push(new Blob([bytes])),
    clear: async () => void (parts = []),
    put: ({ url, onProgress, ...options }) =>
      axios.put(url, new Blob(parts), {
        ...options,
        onUploadProgress: onProgress,
        responseType: 'text',
        validateStatus: null,
      }),
  };
}
