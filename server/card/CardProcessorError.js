/**
 * A failed call to the card processor. With `isRefusal`, the processor has
 * answered that it did nothing. Without it, the outcome is unknown.
 */
export class CardProcessorError extends Error {
  constructor(message, { isRefusal = false } = {}) {
    super(message);
    this.name = 'CardProcessorError';
    this.isRefusal = isRefusal;
  }
}
