/** `fileName`, or the first of `name-2.zip`, `name-3.zip` and so on that is free, ignoring case. */
export function findUnusedName(fileName: string, usedNames: string[]): string {
  const usedKeys = new Set(usedNames.map((name) => name.toLowerCase()));
  let name = fileName;
  for (let copyNumber = 2; usedKeys.has(name.toLowerCase()); copyNumber++) {
    name = fileName.replace(/(\.\w+)?$/, `-${copyNumber}$1`);
  }
  return name;
}
