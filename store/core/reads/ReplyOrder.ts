/**
 * Makes replies count in the order in which they were asked for, however they arrive. When an
 * older one arrives late, the newer ones are applied again on top of it, before anything is drawn.
 */
export class ReplyOrder {
  private issued = 0;
  private readonly waiting = new Set<number>();
  private settled: { requestId: number; apply: () => void }[] = [];

  begin(): number {
    this.waiting.add(++this.issued);
    return this.issued;
  }

  /** Returns whether this is the newest reply so far. `apply` must be safe to repeat. */
  settle(requestId: number, apply: () => void): boolean {
    this.settled = [...this.settled, { requestId, apply }].sort((first, second) => first.requestId - second.requestId);
    const due = this.settled.filter((reply) => reply.requestId >= requestId);
    this.abandon(requestId);
    due.forEach((reply) => reply.apply());
    return due.length === 1;
  }

  abandon(requestId: number): void {
    this.waiting.delete(requestId);
    const oldestWaiting = Math.min(...this.waiting);
    this.settled = this.settled.filter((reply) => reply.requestId > oldestWaiting);
  }
}
