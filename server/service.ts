import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import fastify, {
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';

import {mayHavePlainBackup, REMOTE_KEY, USER_ID} from '@/model/backup/identity';
import {Refusal} from '@server/errors';
import {LONGEST_UPLOAD_MS, prepareIncoming, receive} from '@server/incoming';
import {createRoom} from '@server/room';
import type {Limits} from '@server/settings';
import type {Download, Storage, Upload} from '@server/storage/types';
import {createVault} from '@server/vault';

const LONGEST_SILENCE_MS = 120_000;
/** Room for 100,000 keys. */
const PHOTO_LIST_BYTES = 4_000_000;
const BACKUP = '/backup/:userId';
const PHOTO = '/photo/:userId/:remoteKey';

type Route = {Params: {userId: string; remoteKey: string}};

const params = {
  type: 'object',
  properties: {
    userId: {type: 'string', pattern: USER_ID.source},
    remoteKey: {type: 'string', pattern: REMOTE_KEY.source},
  },
};

const tagOf = (generation: number) => `"${generation}"`;

const meantBy = (request: FastifyRequest) => (newest: number) =>
  request.headers['if-match'] === tagOf(newest);

const found = <Value>(value: Value | undefined) => {
  if (value === undefined) throw new Refusal('not_found', 'Nothing is stored');
  return value;
};

const send = (reply: FastifyReply, {body, size}: Download) =>
  reply
    .type('application/octet-stream')
    .header('content-length', size)
    .send(body);

type ServiceOptions = {
  storage: Storage;
  limits: Limits;
  trustedProxies: string;
  /** Takes faults of the server's own. Addresses hold ids, so none is logged. */
  log: (line: string) => void;
};

export const createService = async (options: ServiceOptions) => {
  const {storage, limits, log} = options;
  const room = createRoom(storage, limits);
  const vault = createVault(storage, room);
  await prepareIncoming(storage.incomingFolder);

  const service = fastify({
    trustProxy: options.trustedProxies,
    requestTimeout: LONGEST_UPLOAD_MS,
    connectionTimeout: LONGEST_SILENCE_MS,
    exposeHeadRoutes: false,
  });
  // No cookie is involved, so any page that knows an id may use it.
  await service.register(cors, {
    methods: ['GET', 'HEAD', 'PUT', 'DELETE'],
    exposedHeaders: ['etag', 'retry-after'],
  });
  await service.register(rateLimit, {
    max: limits.requestsPerMinute,
    errorResponseBuilder: (_, {after}) =>
      new Refusal('too_many_requests', `Try again in ${after}`),
  });

  service.removeAllContentTypeParsers();
  service.addContentTypeParser('*', (_request, _body, done) => done(null));
  service.addHook('onRequest', async (_, reply) => {
    reply.header('cache-control', 'no-store');
    reply.header('x-content-type-options', 'nosniff');
  });

  service.setErrorHandler((error: FastifyError, request, reply) => {
    const {statusCode = 500, message} = error;
    if (statusCode < 500 || error instanceof Refusal) {
      const reason = error instanceof Refusal ? error.reason : 'bad_request';
      return reply.code(statusCode).send({error: reason, message});
    }
    if (!request.socket.destroyed) {
      log(`${request.method} ${request.routeOptions.url}: ${message}`);
    }
    return reply.code(500).send({error: 'fault', message: 'Try again later'});
  });

  const route = {schema: {params}};

  const receiveBody = <Result>(
    {raw, params: {userId}}: FastifyRequest<Route>,
    limitBytes: number,
    store: (upload: Upload) => Promise<Result>,
  ) => {
    const checkDisk = (bytes: number) => room.checkDisk(userId, bytes);
    return receive(raw, storage, {limitBytes, checkDisk}, store);
  };

  service.head<Route>(BACKUP, route, async (request, reply) => {
    const {number} = found(await vault.newest(request.params.userId));
    return reply.header('etag', tagOf(number)).send();
  });

  service.get<Route>(BACKUP, route, async ({params: {userId}}, reply) => {
    const {name, number} = found(await vault.newest(userId));
    const archive = await vault.openArchive(userId, name);
    // A 404 would tell the app that there is no backup.
    if (!archive) throw new Error('A listed archive is gone');
    return send(reply.header('etag', tagOf(number)), archive);
  });

  service.put<Route>(BACKUP, route, async (request, reply) => {
    const {'if-match': match, 'if-none-match': noneMatch} = request.headers;
    const mayFollow = (newest: number | undefined) =>
      newest === undefined
        ? match === undefined
        : noneMatch !== '*' && [undefined, '*', tagOf(newest)].includes(match);
    const number = await receiveBody(request, limits.archiveBytes, upload =>
      vault.addArchive(request.params.userId, upload, mayFollow),
    );
    return reply.header('etag', tagOf(number)).code(204).send();
  });

  service.put<Route>(`${BACKUP}/photos`, route, async (request, reply) => {
    await receiveBody(request, PHOTO_LIST_BYTES, upload =>
      vault.putPhotoList(request.params.userId, upload, meantBy(request)),
    );
    return reply.code(204).send();
  });

  // Only the first release's backups, or a leaked address could erase every generation.
  service.delete<Route>(BACKUP, route, async (request, reply) => {
    const {userId} = request.params;
    if (!mayHavePlainBackup(userId)) {
      throw new Refusal('bad_request', 'Only an unencrypted backup is erased');
    }
    await vault.erase(userId, meantBy(request));
    return reply.code(204).send();
  });

  service.head<Route>(PHOTO, route, async (request, reply) => {
    const {userId, remoteKey} = request.params;
    found(await vault.openPhoto(userId, remoteKey)).body.destroy();
    return reply.send();
  });

  service.get<Route>(PHOTO, route, async (request, reply) => {
    const {userId, remoteKey} = request.params;
    return send(reply, found(await vault.openPhoto(userId, remoteKey)));
  });

  service.put<Route>(PHOTO, route, async (request, reply) => {
    const {userId, remoteKey} = request.params;
    await receiveBody(request, limits.photoBytes, upload =>
      vault.putPhoto(userId, remoteKey, upload),
    );
    return reply.code(204).send();
  });

  return service;
};
