import { derivePorts, type Ports } from './derivePorts';
import { SetupError } from './SetupError';

const DEFAULT_PORT_BASE = 8100;

/** Each stack has its own range, so tests can run beside `npm run dev`. */
const STACK_OFFSETS = { dev: 0, vitest: 25, smoke: 50, e2e: 75 } as const;

export type StackName = keyof typeof STACK_OFFSETS;

export function getPorts(stackName: StackName): Ports {
  const portBase = Number(process.env.PORT_BASE || DEFAULT_PORT_BASE);
  if (!Number.isInteger(portBase) || portBase < 1024 || portBase > 65_435) {
    throw new SetupError(`PORT_BASE "${process.env.PORT_BASE}" is not an integer from 1024 to 65435.`);
  }
  return derivePorts(portBase + STACK_OFFSETS[stackName]);
}

/** With USE_DEV_STACK=1, test runners connect to the running `npm run dev` and start nothing. */
export function isUsingDevStack(): boolean {
  return process.env.USE_DEV_STACK === '1';
}

export function getTestPorts(stackName: Exclude<StackName, 'dev'>): Ports {
  return getPorts(isUsingDevStack() ? 'dev' : stackName);
}
