import { spawnSync } from 'node:child_process';

/** Runs a command line in the project's root. Gives what it printed, or throws with it. */
export function run(commandLine: string): string {
  const { status, stdout, stderr } = spawnSync(commandLine, { shell: true, encoding: 'utf8' });
  if (status !== 0) throw new Error(`${commandLine} failed:\n${stdout}${stderr}`);
  return stdout;
}

export function expo(commandLine: string): string {
  return run(`npm run -s expo -- ${commandLine}`);
}
