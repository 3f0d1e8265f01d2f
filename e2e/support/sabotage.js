/** Makes a built-in throw, as a bug would. Resolves to a function that mends it. */
export async function sabotage(page, owner, method) {
  const mend = await page.evaluateHandle(
    ([object, name]) => {
      const working = object[name];
      object[name] = () => {
        throw new Error('Sabotaged');
      };
      return () => Object.assign(object, { [name]: working });
    },
    [await page.evaluateHandle(owner), method],
  );
  return () => mend.evaluate((run) => void run());
}
