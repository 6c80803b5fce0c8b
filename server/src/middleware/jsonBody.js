import { createTooLargeError } from '@keyrail/domain/errors';
import express from 'express';

const MAX_JSON_KILOBYTES = 256;

const parseJson = express.json({ limit: `${MAX_JSON_KILOBYTES}kb` });

export const parseJsonBody = (request, response, next) =>
  parseJson(request, response, (error) => {
    if (error?.status !== 413) return next(error);
    return next(createTooLargeError(`A request can be up to ${MAX_JSON_KILOBYTES} kB.`));
  });
