const moduleMix = (difficulty, [algebra, advanced, data, geometry]) => ({
  size: 22,
  difficulty,
  domain: { algebra, advanced, data, geometry },
  format: { choice: 16.5, gridIn: 5.5 },
  storyShare: 0.3,
});

const first = moduleMix({ 1: 6, 2: 10, 3: 6 }, [7, 8, 3.5, 3.5]);

/** How many of 22 questions are of each sort, on average: 3.5 is 3 in some tests and 4 in others. */
export const MIXES = {
  first,
  easier: moduleMix({ 1: 14, 2: 6, 3: 2 }, [9, 6, 4, 3]),
  harder: moduleMix({ 1: 2, 2: 6, 3: 14 }, [8, 6, 4, 4]),
  mini: { ...first, size: 10 },
};
