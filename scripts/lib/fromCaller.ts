import {resolve} from 'node:path';

/** npm runs scripts in the project's root; a path means where the user stood. */
export const fromCaller = (path: string) =>
  resolve(process.env.INIT_CWD ?? '', path);
