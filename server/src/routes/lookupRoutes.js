import { Router } from 'express';
import { lookUpVin, lookUpVrm } from '../controllers/lookup.js';
import { requirePermission } from '../middleware/access.js';
import { limitPerUser } from '../middleware/rateLimit.js';

const router = Router();
const lookupGuards = [requirePermission('lookUpVehicle'), limitPerUser('lookup')];

router.get('/lookup/vrm/:vrm', lookupGuards, lookUpVrm);
router.get('/lookup/vin/:vin', lookupGuards, lookUpVin);

export default router;
