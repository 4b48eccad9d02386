/** Runs `command` on the one command-line argument. The exit status is 0 if it resolves with true. */
export function runDirectoryCommand(
  scriptName: string,
  command: (directory: string) => Promise<boolean>,
): void {
  const [directory, ...otherArguments] = process.argv.slice(2);
  if (!directory || otherArguments.length > 0) {
    console.error(`Usage: npm run ${scriptName} -- DIRECTORY`);
    process.exit(2);
  }
  command(directory).then(
    (isSuccessful) => (process.exitCode = isSuccessful ? 0 : 1),
    (error: unknown) => {
      console.error(error instanceof Error ? error.message : error);
      process.exitCode = 1;
    },
  );
}
