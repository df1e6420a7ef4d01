/** For a write that the outbox could not store on the device. */
export const ENQUEUE_FAILURE_MESSAGE =
  "Couldn't save this on your phone. Free up some storage and try again.";
