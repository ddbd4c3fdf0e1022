const STATUS = {
  bad_request: 400,
  not_found: 404,
  changed: 412,
  too_large: 413,
  storage_full: 413,
  too_many_requests: 429,
  server_full: 507,
};

/** An answer that is no fault of the server's code. Its message never holds a user id. */
export class Refusal extends Error {
  readonly statusCode: number;

  constructor(
    readonly reason: keyof typeof STATUS,
    message: string,
  ) {
    super(message);
    this.statusCode = STATUS[reason];
  }
}

/** For `catch`: gives `value` for the error of that code or name, and rethrows others. */
export const on =
  <Value>(code: string, value: Value) =>
  (error: NodeJS.ErrnoException) => {
    if (error.code !== code && error.name !== code) throw error;
    return value;
  };
