import axios from 'axios';

/** The browser's stand-in for the phone's outbox. Blobs are held and sent off the main thread. */
export function createBrowserOutbox() {
  // Grown piece by piece, because joining hundreds of pieces at once would hold up a frame.
  let blob = new Blob();

  return {
    append: async (bytes) => void (blob = new Blob([blob, bytes])),
    clear: async () => void (blob = new Blob()),
    put: ({ url, onProgress, ...options }) =>
      axios.put(url, blob, {
        ...options,
        onUploadProgress: onProgress,
        responseType: 'text',
        validateStatus: null,
      }),
  };
}
