/**
 * Makes replies count in the order in which they were asked for, however they arrive. When an
 * older one lands late, the newer ones are applied again on top of it, before anything is drawn.
 */
export class ReplyOrder {
  private issued = 0;
  private readonly waiting = new Set<number>();
  private landed: { ticket: number; apply: () => void }[] = [];

  begin(): number {
    this.waiting.add(++this.issued);
    return this.issued;
  }

  /** Returns whether this is the newest reply so far. `apply` must be safe to repeat. */
  land(ticket: number, apply: () => void): boolean {
    this.landed = [...this.landed, { ticket, apply }].sort((first, second) => first.ticket - second.ticket);
    const due = this.landed.filter((reply) => reply.ticket >= ticket);
    this.abandon(ticket);
    due.forEach((reply) => reply.apply());
    return due.length === 1;
  }

  abandon(ticket: number): void {
    this.waiting.delete(ticket);
    const oldestWaiting = Math.min(...this.waiting);
    this.landed = this.landed.filter((reply) => reply.ticket > oldestWaiting);
  }
}
