import { selectTicket } from '../../../src/Redux/ticketSelectors';
import { selectTimer } from '../../../src/Redux/timeSelectors';

// Nothing in the simulation removes a record from these sections.
const SECTIONS_BY_TYPE = {
  addNote: 'notes',
  addAttachment: 'attachments',
  recordPayment: 'payments',
};

/** Everything that one phone has ever shown as saved. */
export class WorkLedger {
  /** The latest version of each outbox item, in the order that they were queued. */
  itemsById = new Map();
  everFailedIds = new Set();
  discardedIds = new Set();
  timerDescriptions = new Set();
  /** The items that a restart left out of a ticket that the phone still showed. */
  vanishedItems = [];

  get items() {
    return [...this.itemsById.values()];
  }

  recordState(state) {
    for (const item of Object.values(state.outbox)) {
      this.itemsById.set(item.id, item);
      if (item.state === 'failed') {
        this.everFailedIds.add(item.id);
      }
    }
    const timer = selectTimer(state);
    if (timer) {
      this.timerDescriptions.add(timer.description);
    }
  }

  recordRestart(state) {
    const isMissing = ({ id, type, ticketId, body }) =>
      !this.discardedIds.has(id) &&
      selectTicket(state, ticketId)?.[SECTIONS_BY_TYPE[type]]?.every(
        record => record.id !== body.id,
      );
    this.vanishedItems.push(...this.items.filter(isMissing));
  }
}
