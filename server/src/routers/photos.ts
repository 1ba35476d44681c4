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

import { ApiError } from '../core/errors';
import type { Router } from '../core/router';
import { createValidationError } from '../core/validation';
import { reportStorageFailure } from '../services/photos/photoFiles';
import { readPhoto } from '../services/photos/readPhoto';
import { uploadPhoto } from '../services/photos/uploadPhoto';

const MULTIPART_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 20, fieldSize: 200 };

interface Upload {
  input: UploadPhotoInput;
  filePath: string;
}

function convertMultipartError(request: FastifyRequest, error: NodeJS.ErrnoException): ApiError {
  if (error.code === 'FST_REQ_FILE_TOO_LARGE') {
    return new ApiError('too_large', `A photo must have at most ${MAX_PHOTO_BYTES} bytes`);
  }
  if (error.syscall !== undefined) return reportStorageFailure(request.serviceContext, error);
  return new ApiError('invalid_input', `The multipart body is not valid: ${error.message}`);
}

function parseFields(fields: Record<string, unknown>): UploadPhotoInput {
  const entries = Object.entries(fields).map(([name, part]) => [
    name,
    part instanceof Object && 'value' in part ? part.value : part,
  ]);

  const result = uploadPhotoSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) throw createValidationError(result.error);
  return result.data;
}

/** Streams the file to a temporary file, so that uploads in progress hold no memory. */
async function receiveUpload(request: FastifyRequest): Promise<Upload> {
  if (!request.isMultipart()) {
    throw new ApiError('unsupported_media_type', 'The body must be multipart/form-data');
  }

  const { files, values } = await request
    .saveRequestFiles()
    .catch((error) => Promise.reject(convertMultipartError(request, error)));

  const file = files.find(({ fieldname }) => fieldname === 'file');
  if (!file) {
    throw new ApiError('invalid_input', 'file: is required', {
      fieldErrors: { file: 'is required' },
    });
  }
  return { input: parseFields(values), filePath: file.filepath };
}

export const photosRouter: Router = async (app) => {
  await app.register(multipart, { limits: MULTIPART_LIMITS });

  app.post(
    '/photos',
    { schema: { consumes: ['multipart/form-data'], response: { 200: uploadedPhotoSchema } } },
    async (request) => {
      const { input, filePath } = await receiveUpload(request);
      return uploadPhoto(request.serviceContext, input, filePath);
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
