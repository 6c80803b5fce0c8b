import { Router } from 'express';
import { readPhotoText } from '../controllers/ocr.js';
import { requirePermission } from '../middleware/access.js';
import { limitPerUser } from '../middleware/rateLimit.js';
import { acceptImage } from '../middleware/upload.js';

const router = Router();

router.post(
  '/ocr',
  requirePermission('readPlate'),
  limitPerUser('ocr'),
  acceptImage('photo'),
  readPhotoText,
);

export default router;
