import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs an installed package's command in `workspace`. A rejection includes its stderr. */
export async function runInWorkspace(
  workspace: string,
  command: string[],
  environment: Record<string, string> = {},
): Promise<void> {
  await promisify(execFile)('npm', ['exec', '--workspace', workspace, '--', ...command], {
    env: { ...process.env, ...environment },
  });
}
