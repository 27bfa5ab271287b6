import { statSync } from 'node:fs';

import * as v from 'valibot';

export interface Logger {
  log(message: string): void;
  error(message: string): void;
}

/** Returns the exit code. */
type Command = (args: string[], logger: Logger) => number | Promise<number>;

/** Distinct from 1, which means that the command ran and that some facts failed. */
const ERROR_EXIT_CODE = 2;

/** Structural, because errors from Node's own modules fail `instanceof Error` in a VM context. */
const errorSchema = v.object({ message: v.string(), cause: v.optional(v.unknown()) });

/** Appends the messages of the `cause` chain, where `fetch` reports the network error. */
export function getErrorMessage(error: unknown): string {
  if (!v.is(errorSchema, error)) return String(error);
  return error.cause ? `${error.message}: ${getErrorMessage(error.cause)}` : error.message;
}

export function parseDirectory(optionName: string, value: string): string {
  if (statSync(value, { throwIfNoEntry: false })?.isDirectory()) return value;
  throw new Error(`${optionName}: expected an existing directory, received "${value}"`);
}

export async function runCli(command: Command): Promise<void> {
  try {
    process.exitCode = await command(process.argv.slice(2), console);
  } catch (error) {
    console.error(getErrorMessage(error));
    process.exitCode = ERROR_EXIT_CODE;
  }
}
