export type Connection = {
  isOnline: boolean;
  /** Mobile data, or a network that the system marks as paid for by the byte. */
  isMetered: boolean;
};
