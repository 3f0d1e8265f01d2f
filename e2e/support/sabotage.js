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

/** No answer can be saved until the trigger `fullDisk` is dropped. */
export async function fillDisk(student) {
  await student.sql(`CREATE TRIGGER fullDisk BEFORE INSERT ON attempts
    BEGIN SELECT RAISE(ABORT, 'database or disk is full'); END`);
}
