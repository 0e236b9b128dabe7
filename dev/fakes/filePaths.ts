function splitPath(path: string): string[] {
  return path.split('/').filter(segment => segment !== '');
}

/** True when `filePath` is `parentPath` or lies below it. */
export function isWithinPath(filePath: string, parentPath: string): boolean {
  const fileSegments = splitPath(filePath);
  return splitPath(parentPath).every(
    (segment, index) => segment === fileSegments[index],
  );
}

/** Returns the names of the direct children of `directory` in a flat list of file paths. */
export function listEntryNames(
  filePaths: string[],
  directory: string,
): string[] {
  const depth = splitPath(directory).length;
  const names = filePaths
    .filter(filePath => isWithinPath(filePath, directory))
    .flatMap(filePath => splitPath(filePath)[depth] ?? []);
  return [...new Set(names)];
}
