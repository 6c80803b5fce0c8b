import { Router } from 'express';
import {
  createFeedToken,
  getPreferences,
  listNotifications,
  markRead,
  updatePreferences,
} from '../controllers/notifications.js';
import { requireActiveMember, requireFeedAccess } from '../middleware/access.js';

const router = Router();

router.get('/notifications', requireFeedAccess, listNotifications);
router.post('/notifications/read', requireActiveMember, markRead);
router.get('/notifications/preferences', requireActiveMember, getPreferences);
router.patch('/notifications/preferences', requireActiveMember, updatePreferences);
router.post('/notifications/token', requireActiveMember, createFeedToken);

export default router;
