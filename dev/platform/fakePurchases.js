/** Answers whatever the dev switches page is set to, and uses that page as its store. */
export function createFakePurchases(apiUrl) {
  return {
    storeUrl: `${apiUrl}/dev`,
    async check() {
      const response = await fetch(`${apiUrl}/dev/switches`);
      return (await response.json()).purchase;
    },
  };
}
