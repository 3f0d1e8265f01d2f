import { create } from 'zustand';

/** `proceed` is what the student tapped, held while the course download is on offer. */
export const useDownloadOffer = create((set) => ({
  proceed: null,
  offer: (proceed) => set({ proceed }),
  dismiss: () => set({ proceed: null }),
}));
