import { parseInput } from '@keyrail/domain/schemas/parseInput';
import { z } from 'zod/v3';

const readingRequestSchema = z.object({ kind: z.enum(['plate', 'vin']) });

export const readPhotoText = async (request, response) => {
  const { kind } = parseInput(readingRequestSchema, request.body);
  response.json(await request.context.ocr.readText({ kind, imageBuffer: request.file.buffer }));
};
