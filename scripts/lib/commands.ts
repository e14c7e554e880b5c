import { spawn } from 'node:child_process';
import { once } from 'node:events';

export type Environment = Record<string, string | undefined>;

/** Building and testing need no Expo account or service. */
export const expoEnvironment: Environment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

export async function run(
  command: string,
  parameters: string[],
  environment: Environment = {},
  cwd?: string,
): Promise<void> {
  const child = spawn(command, parameters, { stdio: 'inherit', cwd, env: { ...process.env, ...environment } });
  const passOn = (): void => void child.kill();
  process.once('SIGTERM', passOn);
  const [code] = await once(child, 'exit');
  process.off('SIGTERM', passOn);
  if (code !== 0) throw new Error(`"${[command, ...parameters].join(' ')}" failed.`);
}

/** Ends with a message, not a stack trace: these errors are for whoever typed the command. */
export function main(work: () => Promise<void>): void {
  work().then(
    () => process.exit(0),
    (error: Error) => {
      console.error(error.message);
      process.exit(1);
    },
  );
}
