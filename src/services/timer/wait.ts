/** Also ends with the screen locked, while a trip keeps the app running. */
export const wait = (ms: number) =>
  new Promise<void>(resume => setTimeout(resume, ms));
