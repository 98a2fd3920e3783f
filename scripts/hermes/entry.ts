import 'expo';
import { CHECKS, RESULT_MARK } from './checks';

declare const print: (line: string) => void;
/** Each check's file, one character to a byte. */
declare const checkFiles: string[];

async function runChecks(): Promise<void> {
  for (const [index, { name, run }] of CHECKS.entries()) {
    const bytes = Uint8Array.from(checkFiles[index] ?? '', (byte) => byte.charCodeAt(0));
    const start = Date.now();
    const result = await run(bytes);
    print(RESULT_MARK + JSON.stringify({ name, result, milliseconds: Date.now() - start }));
  }
}

runChecks().catch((error: Error) => print(`${error.message}\n${error.stack}`));
