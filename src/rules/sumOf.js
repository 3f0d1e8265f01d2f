export function sumOf(items, valueOf = (item) => item) {
  return items.reduce((sum, item) => sum + valueOf(item), 0);
}
