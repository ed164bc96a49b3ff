import express, { Router, type Request, type RequestHandler } from 'express';
import {
  existsSync,
  mkdirSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { LOOPBACK_HOST } from '../environment/ports';
import { findSignedUrlError } from './findSignedUrlError';
import { generateSigningKey } from './generateSigningKey';
import { PHOTO_BUCKET_NAME, getPhotoDirectory } from './photoFiles';

const SIGNED_URL_ROUTE = `/${PHOTO_BUCKET_NAME}/:objectName`;
const JSON_API_ROUTE = `/storage/v1/b/${PHOTO_BUCKET_NAME}/o/:objectName`;

/** Above the photo limit, so that the signed range is what refuses a file. */
const MAX_BODY_SIZE = '32mb';

function getObjectFile({ params }: Request): string {
  return path.join(getPhotoDirectory(), path.basename(`${params.objectName}`));
}

const requireObject: RequestHandler = (request, response, next) => {
  if (existsSync(getObjectFile(request))) {
    next();
  } else {
    response.status(404).json({ error: { code: 404, message: 'NoSuchKey' } });
  }
};

const storeObject: RequestHandler = (request, response) => {
  const file = getObjectFile(request);
  const body: Buffer = request.body ?? Buffer.alloc(0);
  const [minBytes = 0, maxBytes = Infinity] =
    request.get('x-goog-content-length-range')?.split(',').map(Number) ?? [];
  const mustBeNew = request.get('x-goog-if-generation-match') === '0';

  if (body.length < minBytes) {
    response.status(400).send('EntityTooSmall');
  } else if (body.length > maxBytes) {
    response.status(400).send('EntityTooLarge');
  } else if (mustBeNew && existsSync(file)) {
    response.status(412).send('PreconditionFailed');
  } else {
    writeFileSync(file, body);
    response.end();
  }
};

const sendObject: RequestHandler = (request, response) =>
  response.sendFile(getObjectFile(request), { dotfiles: 'allow' });

const sendObjectOrMetadata: RequestHandler = (request, response, next) =>
  request.query.alt === 'media'
    ? sendObject(request, response, next)
    : response.json({ size: String(statSync(getObjectFile(request)).size) });

const deleteObject: RequestHandler = (request, response) => {
  rmSync(getObjectFile(request));
  response.status(204).end();
};

/** The part of Cloud Storage that photos use: signed URLs and the JSON API. */
export function createPhotoRouter(): Router {
  mkdirSync(getPhotoDirectory(), { recursive: true });
  const publicKey = generateSigningKey();

  const requireSignature: RequestHandler = (request, response, next) => {
    const { method, headers, originalUrl } = request;
    // URLs are signed for loopback, whichever address a phone reaches this by.
    const url = new URL(originalUrl, `http://${LOOPBACK_HOST}`);
    const error = findSignedUrlError(
      { method, url, headers },
      publicKey,
      Date.now(),
    );
    if (error) {
      response.status(error === 'ExpiredToken' ? 400 : 403).send(error);
    } else {
      next();
    }
  };
  const readBody = express.raw({ type: '*/*', limit: MAX_BODY_SIZE });

  return Router()
    .put(SIGNED_URL_ROUTE, requireSignature, readBody, storeObject)
    .get(SIGNED_URL_ROUTE, requireSignature, requireObject, sendObject)
    .get(JSON_API_ROUTE, requireObject, sendObjectOrMetadata)
    .delete(JSON_API_ROUTE, requireObject, deleteObject);
}
