import { create } from 'zustand';

/** Whether the English shows beside translated text. It stays on from one question to the next. */
export const useEnglishBeside = create((set) => ({
  isOn: false,
  toggle: () => set(({ isOn }) => ({ isOn: !isOn })),
}));
