/** `refused`: sending the same again cannot succeed. `app`: a fault in this app's own code. */
type FailureKind = 'unreachable' | 'server' | 'noSession' | 'refused' | 'app';

export class Failure extends Error {
  readonly kind: FailureKind;
  /** Which rule refused, in the database's words. Never shown as it is. */
  readonly reason: string;

  constructor(kind: FailureKind, { reason = '', cause }: { reason?: string; cause?: unknown } = {}) {
    super(`${kind} ${reason}`.trim(), { cause });
    this.name = 'Failure';
    this.kind = kind;
    this.reason = reason;
  }

  get hasResponse(): boolean {
    return this.kind === 'server' || this.kind === 'refused';
  }
}

export function refuse(reason: string, cause?: unknown): never {
  throw new Failure('refused', { reason, cause });
}

export const asFailure = (error: unknown): Failure =>
  error instanceof Failure ? error : new Failure('app', { cause: error });
