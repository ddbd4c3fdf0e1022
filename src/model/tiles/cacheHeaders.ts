const DEFAULT_LIFE_MS = 7 * 24 * 3600_000;
/** So that a `no-cache` tile is not asked for on every repaint. */
const SHORTEST_LIFE_MS = 60_000;
const DEFAULT_RETRY_MS = 5_000;

export type Freshness = {
  expiresAt: number;
  etag: string | null;
  isStorable: boolean;
};

/** Against the server's own clock where it is given: the phone's may be wrong. */
const untilDate = (date: string, headers: Headers, now: number) =>
  Date.parse(date) - (Date.parse(headers.get('date') ?? '') || now) || 0;

export const freshnessOf = (headers: Headers, now: number): Freshness => {
  const control = headers.get('cache-control') ?? '';
  const maxAge = /\bmax-age=(\d+)/i.exec(control)?.[1];
  const expires = headers.get('expires');
  let lifeMs = DEFAULT_LIFE_MS;
  if (/no-(cache|store)/i.test(control)) lifeMs = 0;
  else if (maxAge) lifeMs = (+maxAge - (Number(headers.get('age')) || 0)) * 1e3;
  else if (expires) lifeMs = untilDate(expires, headers, now);
  return {
    expiresAt: now + Math.max(SHORTEST_LIFE_MS, lifeMs),
    etag: headers.get('etag'),
    isStorable: !/no-store/i.test(control),
  };
};

/** How long a host that refused a request asks to be left alone. */
export const retryDelayMs = (
  {status, headers}: Pick<Response, 'status' | 'headers'>,
  now: number,
) => {
  const after = headers.get('retry-after');
  if (!after) return status === 429 ? DEFAULT_RETRY_MS : 0;
  return /^\d+$/.test(after) ? +after * 1000 : untilDate(after, headers, now);
};
