import { Router } from 'express';
import { getHealth } from '../controllers/health.js';
import { pollChanges, recordChangeSequence } from '../controllers/sync.js';
import { requireActiveMember } from '../middleware/access.js';
import { disableCaching } from '../middleware/caching.js';
import { parseJsonBody } from '../middleware/jsonBody.js';
import accountRoutes from './accountRoutes.js';
import lookupRoutes from './lookupRoutes.js';
import notificationRoutes from './notificationRoutes.js';
import ocrRoutes from './ocrRoutes.js';
import photoRoutes from './photoRoutes.js';
import reportRoutes from './reportRoutes.js';
import spreadsheetRoutes from './spreadsheetRoutes.js';
import teamRoutes from './teamRoutes.js';
import vehicleRoutes from './vehicleRoutes.js';

// Each route names its whole path and its own access check.
const router = Router();

router.use(disableCaching);
// First, because most requests are polls.
router.get('/sync', recordChangeSequence, requireActiveMember, pollChanges);
router.get('/health', getHealth);

router.use(parseJsonBody);
router.use(accountRoutes);
router.use(teamRoutes);
router.use(vehicleRoutes);
router.use(photoRoutes);
router.use(notificationRoutes);
router.use(lookupRoutes);
router.use(ocrRoutes);
router.use(spreadsheetRoutes);
router.use(reportRoutes);

export default router;
