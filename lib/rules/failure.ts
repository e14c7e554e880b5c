/** `refused` is the server's considered no: sending the same again cannot succeed. */
type FailureKind = 'unreachable' | 'server' | 'noSession' | 'refused';

export class Failure extends Error {
  readonly kind: FailureKind;
  /** Which rule refused, in the database's words. Never shown as it is. */
  readonly reason: string;

  constructor(kind: FailureKind, reason = '') {
    super(`${kind} ${reason}`);
    this.kind = kind;
    this.reason = reason;
  }

  get wasAnswered(): boolean {
    return this.kind === 'server' || this.kind === 'refused';
  }
}

export function refuse(reason: string): never {
  throw new Failure('refused', reason);
}

export const asFailure = (error: unknown): Failure => (error instanceof Failure ? error : new Failure('server'));
