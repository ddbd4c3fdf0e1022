// SEAM(trip)
export const recording = {
  start: async (): Promise<void> => {},
  pause: async (): Promise<void> => {},
  resume: async (): Promise<void> => {},
  stop: async (): Promise<string | undefined> => undefined,
};
