import multipart from '@fastify/multipart';
import {
  idParamsSchema,
  MAX_PHOTO_BYTES,
  photoQuerySchema,
  uploadedPhotoSchema,
  uploadPhotoSchema,
  type UploadPhotoInput,
} from '@prepline/contract';
import type { FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ApiError, createFieldError } from '../core/errors';
import type { Router } from '../core/router';
import { createValidationError } from '../core/validation';
import { reportStorageFailure } from '../services/photos/photoFiles';
import { readPhoto } from '../services/photos/readPhoto';
import { uploadPhoto } from '../services/photos/uploadPhoto';

const MULTIPART_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 20, fieldSize: 200 };
// Leaves room for the text fields. The parser reports an oversized file only after reading all of it.
const MAX_BODY_BYTES = MAX_PHOTO_BYTES + 100_000;

interface MultipartBody {
  fields: Record<string, unknown>;
  hasFile: boolean;
}

function createTooLargeError(): ApiError {
  return new ApiError('too_large', `A photo must have at most ${MAX_PHOTO_BYTES} bytes`);
}

function convertMultipartError(request: FastifyRequest, error: NodeJS.ErrnoException): ApiError {
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') return createTooLargeError();
  if (error.syscall !== undefined) return reportStorageFailure(request.serviceContext, error);
  return new ApiError('invalid_input', `The multipart body is not valid: ${error.message}`);
}

/** Streams the file part to `filePath`, so that an upload in progress holds no memory. */
async function readParts(request: FastifyRequest, filePath: string): Promise<MultipartBody> {
  const body: MultipartBody = { fields: {}, hasFile: false };

  for await (const part of request.parts()) {
    if (part.type === 'file') {
      await writeFile(filePath, part.file, { flag: 'wx', mode: 0o600 });
      body.hasFile = part.fieldname === 'file';
    } else {
      if (part.fieldname in body.fields) throw new Error(`${part.fieldname} must occur once`);
      body.fields[part.fieldname] = part.value;
    }
  }
  return body;
}

async function receiveUpload(request: FastifyRequest, filePath: string): Promise<UploadPhotoInput> {
  if (!request.isMultipart()) {
    throw new ApiError('unsupported_media_type', 'The body must be multipart/form-data');
  }
  if (Number(request.headers['content-length']) > MAX_BODY_BYTES) throw createTooLargeError();

  const { fields, hasFile } = await readParts(request, filePath).catch((error) => {
    throw convertMultipartError(request, error);
  });
  if (!hasFile) throw createFieldError('invalid_input', { field: 'file', problem: 'is required' });

  const result = uploadPhotoSchema.safeParse(fields);
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}

export const photosRouter: Router = async (app) => {
  await app.register(multipart, { limits: MULTIPART_LIMITS });

  app.post(
    '/photos',
    { schema: { consumes: ['multipart/form-data'], response: { 200: uploadedPhotoSchema } } },
    async (request) => {
      const filePath = path.join(tmpdir(), `prepline-upload-${randomUUID()}`);

      try {
        const input = await receiveUpload(request, filePath);
        return await uploadPhoto(request.serviceContext, input, filePath);
      } finally {
        await rm(filePath, { force: true });
      }
    },
  );

  app.get(
    '/photos/:id',
    { schema: { params: idParamsSchema, querystring: photoQuerySchema } },
    async ({ serviceContext, params, query }, reply) => {
      const content = await readPhoto(serviceContext, params.id, query.size);
      return reply.type('image/jpeg').send(content);
    },
  );
};
