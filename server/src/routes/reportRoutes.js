import { Router } from 'express';
import { getOverview, listReadyVehicles } from '../controllers/reports.js';
import { requirePermission } from '../middleware/access.js';

const router = Router();

router.get('/reports/overview', requirePermission('viewOverview'), getOverview);
router.get('/reports/ready-vehicles', requirePermission('viewOverview'), listReadyVehicles);

export default router;
