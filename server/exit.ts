/** Ends a command with the cause in plain words and no stack. */
export function exitWith(error: NodeJS.ErrnoException): never {
  console.error(error.message || error.code);
  process.exit(1);
}
