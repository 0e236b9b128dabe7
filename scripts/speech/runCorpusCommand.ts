/** Calls `command` with the corpus directory from the command line and reports its failure. */
export function runCorpusCommand(
  scriptName: string,
  command: (directory: string) => Promise<void>,
): void {
  const directory = process.argv[2];
  if (!directory) {
    console.error(
      `Usage: npm run ${scriptName} -- <directory with manifest.json>`,
    );
    process.exit(2);
  }
  command(directory).catch(error => {
    console.error(String(error));
    process.exitCode = 1;
  });
}
