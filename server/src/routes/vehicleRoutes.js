import { Router } from 'express';
import { addComment, getVehicleHistory, searchHistory } from '../controllers/history.js';
import {
  checkInVehicle,
  setKey,
  setKeyHolder,
  updateTask,
  updateVehicle,
} from '../controllers/vehicleCommands.js';
import { getVehicle, getVehicles } from '../controllers/vehicles.js';
import { requireActiveMember } from '../middleware/access.js';

const router = Router();

router.get('/vehicles', requireActiveMember, getVehicles);
router.post('/vehicles', requireActiveMember, checkInVehicle);
router.get('/vehicles/:id', requireActiveMember, getVehicle);
router.patch('/vehicles/:id', requireActiveMember, updateVehicle);
router.put('/vehicles/:id/key', requireActiveMember, setKey);
router.put('/vehicles/:id/key-holder', requireActiveMember, setKeyHolder);
router.patch('/tasks/:id', requireActiveMember, updateTask);

router.get('/vehicles/:id/history', requireActiveMember, getVehicleHistory);
router.post('/vehicles/:id/comments', requireActiveMember, addComment);
router.get('/history', requireActiveMember, searchHistory);

export default router;
