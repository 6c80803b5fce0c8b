import { FILE_TOO_LARGE_MESSAGE, SPREADSHEET_LIMITS } from '@keyrail/domain/spreadsheets';
import { Router } from 'express';
import { createExportHandler } from '../controllers/exports.js';
import { importStock } from '../controllers/imports.js';
import { requirePermission } from '../middleware/access.js';
import { limitPerUser } from '../middleware/rateLimit.js';
import { acceptFile } from '../middleware/upload.js';

const acceptSpreadsheet = acceptFile({
  fieldName: 'file',
  maxBytes: SPREADSHEET_LIMITS.fileBytes,
  tooLargeMessage: FILE_TOO_LARGE_MESSAGE,
});

const router = Router();

router.post(
  '/imports',
  requirePermission('importStock'),
  limitPerUser('import'),
  acceptSpreadsheet,
  importStock,
);
router.get('/exports/stock.csv', requirePermission('exportStock'), createExportHandler('csv'));
router.get('/exports/stock.xlsx', requirePermission('exportStock'), createExportHandler('xlsx'));

export default router;
