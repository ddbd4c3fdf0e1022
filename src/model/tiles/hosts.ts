import PQueue from 'p-queue';

import {OPEN_FREE_MAP} from '@/model/landmarks/sources';
import {hostOf} from '@/model/tiles/address';
import {retryDelayMs} from '@/model/tiles/cacheHeaders';
import type {HttpGet, HttpRequest} from '@/model/tiles/types';

export const REQUESTS_PER_HOST = 4;
/** What the trail service's terms allow. */
const TRAIL_REQUESTS = 3;
/** Of silence, so that a large tile on a slow link still arrives. */
const STALL_MS = 10_000;

export type Reply = {status: number; headers: Headers; body: Uint8Array};

export type HostRequest = Omit<HttpRequest, 'signal'> & {
  /** What is on screen goes before downloads and revalidation. */
  isUrgent: boolean;
  /** Asked when the request's turn comes. */
  isWanted?: () => boolean;
};

type Host = {
  queue: PQueue;
  closedUntil: number;
  stalls: number;
  isStalling: boolean;
  /** Its last data, or the request that ended a rest. */
  silentSince: number;
};

const requestsAtOnce = (url: string) =>
  hostOf(url) === hostOf(OPEN_FREE_MAP.tileUrlTemplate)
    ? TRAIL_REQUESTS
    : REQUESTS_PER_HOST;

const readBody = async (response: Response, onData: () => void) => {
  const reader = response.body?.getReader();
  const chunks: Uint8Array[] = [];
  let length = 0;
  for (let part; (part = await reader?.read()) && !part.done;) {
    chunks.push(part.value);
    length += part.value.length;
    onData();
  }
  const body = new Uint8Array(length);
  chunks.reduce((at, chunk) => (body.set(chunk, at), at + chunk.length), 0);
  return body;
};

/** Keeps each host's limits: requests at once, and Retry-After. */
export const createHosts = (httpGet: HttpGet, stallMs = STALL_MS) => {
  const hosts = new Map<string, Host>();

  const hostFor = (url: string) => {
    const host = hosts.get(hostOf(url)) ?? {
      queue: new PQueue({concurrency: requestsAtOnce(url)}),
      closedUntil: 0,
      stalls: 0,
      isStalling: false,
      silentSince: 0,
    };
    hosts.set(hostOf(url), host);
    return host;
  };

  const send = (host: Host, url: string, request: HostRequest) =>
    new Promise<Reply | undefined>(resolve => {
      const controller = new AbortController();
      let watchdog: ReturnType<typeof setTimeout>;
      const rewind = () => {
        clearTimeout(watchdog);
        watchdog = setTimeout(() => {
          // One stuck request among others that flow says nothing of the host.
          if (Date.now() - host.silentSince > stallMs / 2) {
            host.stalls++;
            host.isStalling = true;
          }
          controller.abort();
          resolve(undefined);
        }, stallMs);
      };
      const noteData = () => {
        host.silentSince = Date.now();
        rewind();
      };
      const exchange = async () => {
        rewind();
        const {signal} = controller;
        const response = await httpGet(url, {...request, signal});
        if (response.status >= 400) {
          const until = Date.now() + retryDelayMs(response, Date.now());
          host.closedUntil = Math.max(host.closedUntil, until);
        }
        const {status, headers} = response;
        noteData();
        // Most replies are 404s, whose few bytes the next request need not await.
        if (status !== 200) resolve({status, headers, body: new Uint8Array()});
        const body = await readBody(response, noteData);
        // An aborted body may end as if it were whole.
        if (signal.aborted) return undefined;
        host.isStalling = false;
        return {status, headers, body};
      };
      void exchange()
        .catch(() => undefined)
        .then(reply => {
          clearTimeout(watchdog);
          resolve(reply);
        });
    });

  return {
    /** Undefined when there was no whole reply, or the host may not be asked. */
    get: async (url: string, request: HostRequest) => {
      const host = hostFor(url);
      const {stalls} = host;
      if (host.queue.pending === 0 && !host.isStalling) {
        host.silentSince = Date.now();
      }
      const inTurn = async () => {
        // Otherwise a dead link would make each waiting request stall in turn.
        const isBehindStall = host.isStalling && host.stalls > stalls;
        const mayAsk = Date.now() >= host.closedUntil && !isBehindStall;
        return mayAsk && (request.isWanted?.() ?? true)
          ? send(host, url, request)
          : undefined;
      };
      const priority = Number(request.isUrgent);
      return (await host.queue.add(inTurn, {priority})) ?? undefined;
    },
    /** How long the host has kept its requests waiting without a byte. */
    silenceMs: (url: string) => {
      const {queue, isStalling, silentSince} = hostFor(url);
      return queue.pending > 0 || isStalling ? Date.now() - silentSince : 0;
    },
  };
};

export type Hosts = ReturnType<typeof createHosts>;
