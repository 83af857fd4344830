/**
 * Passes each tapped notification to the subscriber once. A cold start reports
 * its tap before anything has subscribed, and can report it twice.
 */
export const createTapQueue = () => {
  const reportedIds = new Set();
  let subscriber = null;
  let pendingTap = null;

  function deliverPendingTap() {
    if (subscriber && pendingTap) {
      const tap = pendingTap;
      pendingTap = null;
      subscriber(tap);
    }
  }

  return {
    add(tap) {
      if (!reportedIds.has(tap.id)) {
        reportedIds.add(tap.id);
        pendingTap = tap;
        deliverPendingTap();
      }
    },

    subscribe(handler) {
      subscriber = handler;
      deliverPendingTap();
      return () => {
        if (subscriber === handler) {
          subscriber = null;
        }
      };
    },
  };
};
