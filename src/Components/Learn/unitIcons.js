export const UNIT_ICONS = {
  algebra: 'trending-up',
  advanced: 'infinite',
  data: 'pie-chart',
  geometry: 'shapes',
  'test-day': 'flag',
};
