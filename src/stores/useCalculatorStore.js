import { create } from 'zustand';

import { continuesFromAnswer, insert } from '@/calculator/editing';
import { ENTRY, TABLE_FIELDS, fieldAfter, rowField } from '@/calculator/fields';
import { MAX_HISTORY, MAX_ROWS } from '@/calculator/limits';
import { contentsFor } from '@/calculator/setup';
import { HOME_VIEW, shownWindow, windowProblem } from '@/calculator/viewport';

const ALL_SLOTS = Array.from({ length: MAX_ROWS }, (_, slot) => slot);

const EMPTY = {
  isOpen: false,
  isExpanded: false,
  tab: 'scientific',
  angle: 'rad',
  /** By field name. */
  texts: {},
  /** `{ field, start, end }` while a field is being typed in. */
  cursor: null,
  history: [],
  /** The graph's rows in order. A row keeps its slot, and so its colour, when another is removed. */
  slots: [0],
  /** The kind of curve fitted to the table, or null when there is no table. */
  fit: null,
  view: HOME_VIEW,
  /** Counts the graphs that lessons have loaded, so that each is shown afresh. */
  graphsLoaded: 0,
};

export const textOf = (state, field) => state.texts[field] ?? '';

function cursorAtEnd(state, field) {
  const { length } = textOf(state, field);
  return { field, start: length, end: length };
}

/** A tab opens ready for typing, unless there is a graph to look at. */
function firstCursor(state) {
  if (state.tab === 'scientific') return cursorAtEnd(state, ENTRY);
  const fields = state.slots.map(rowField);
  const isBlank = !state.fit && fields.every((field) => !textOf(state, field));
  return isBlank && fields.length ? cursorAtEnd(state, fields[0]) : null;
}

const blanks = (fields) => Object.fromEntries(fields.map((field) => [field, '']));

/** What is typed in the calculator. It lasts from one question to the next, until the app closes. */
export const useCalculatorStore = create((set, get) => {
  const show = (changes) => set({ ...changes, cursor: firstCursor({ ...get(), ...changes }) });
  const setTexts = (texts, changes) => set({ texts: { ...get().texts, ...texts }, ...changes });
  // Pressing a key can take the keyboard's focus. A field takes it back when its cursor is renewed.
  const keepTyping = (changes) => set({ ...changes, cursor: get().cursor && { ...get().cursor } });

  return {
    ...EMPTY,
    open: (setup) => show({ isOpen: true, ...(setup && contentsFor(setup, get())) }),
    close: () => set({ isOpen: false, isExpanded: false }),
    reset: () => set(EMPTY),
    toggleExpanded: () => keepTyping({ isExpanded: !get().isExpanded }),
    showTab: (tab = get().tab) => show({ tab }),
    toggleAngle: () => keepTyping({ angle: get().angle === 'rad' ? 'deg' : 'rad' }),

    setTexts,
    clearFields: (fields) => setTexts(blanks(fields)),
    select: (field, { start, end }) => set({ cursor: { field, start, end } }),
    focus(field) {
      if (get().cursor?.field !== field) set({ cursor: cursorAtEnd(get(), field) });
    },
    keepTyping,
    stopEditing: () => set({ cursor: null }),
    leaveField() {
      const field = get().cursor?.field;
      const next = fieldAfter(field, textOf(get(), field));
      set({ cursor: next ? cursorAtEnd(get(), next) : null });
    },
    /** Applies one of the changes in calculator/editing.js to the field being typed in. */
    edit(change) {
      const { cursor, history } = get();
      if (!cursor) return;
      const { field } = cursor;
      const before = { ...cursor, text: textOf(get(), field) };
      const after = change(before);
      const needsAnswer =
        field === ENTRY && history.length > 0 && !before.text && continuesFromAnswer(after.text);
      const { text, start, end } = needsAnswer ? insert(before, `Ans${after.text}`) : after;
      setTexts({ [field]: text }, { cursor: { field, start, end } });
    },

    addToHistory(result) {
      const { history, angle } = get();
      const id = (history.at(-1)?.id ?? 0) + 1;
      const line = { ...result, id, angle, text: textOf(get(), ENTRY), asFraction: false };
      setTexts(blanks([ENTRY]), { history: [...history, line].slice(-MAX_HISTORY) });
      show();
    },
    toggleFraction: (id) =>
      keepTyping({
        history: get().history.map((line) =>
          line.id === id ? { ...line, asFraction: !line.asFraction } : line,
        ),
      }),

    addRow() {
      const { slots } = get();
      const slot = ALL_SLOTS.find((each) => !slots.includes(each));
      if (slot === undefined) return;
      set({ slots: [...slots, slot], cursor: cursorAtEnd(get(), rowField(slot)) });
    },
    removeRow(slot) {
      const rest = get().slots.filter((each) => each !== slot);
      setTexts(blanks([rowField(slot)]), { slots: rest.length ? rest : [0], cursor: null });
    },
    addTable: () => set({ fit: 'linear', cursor: cursorAtEnd(get(), TABLE_FIELDS[0]) }),
    removeTable: () => setTexts(blanks(TABLE_FIELDS), { fit: null, cursor: null }),
    setFit: (fit) => set({ fit, cursor: null }),
    setView(view) {
      if (!windowProblem(view.window)) set({ view });
    },
    /** Pans or zooms, by a `move` of the window that a plot of this size shows. */
    moveView(size, move) {
      const { view, setView } = get();
      setView({ ...view, window: move(shownWindow(view, size)) });
    },
  };
});
