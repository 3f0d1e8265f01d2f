import { Suspense, lazy } from 'react';
import { Platform } from 'react-native';

const query = new URLSearchParams(Platform.OS === 'web' ? window.location.search : '');
const Gallery = lazy(async () => ({ default: (await import('./Gallery')).Gallery }));

export const addressAsksForGallery = query.has('gallery');

export function LazyGallery({ platform }) {
  return (
    <Suspense>
      <Gallery apiUrl={platform.apiUrl} query={query} />
    </Suspense>
  );
}
