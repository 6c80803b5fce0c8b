import { Router } from 'express';
import {
  createMembership,
  deleteAccount,
  deleteOwnMembership,
  getAccount,
  updateProfile,
} from '../controllers/account.js';
import { requestCode, signOut, signOutEverywhere, verifyCode } from '../controllers/auth.js';
import { requireActiveMember, requireSignIn } from '../middleware/access.js';
import { limitPerIp } from '../middleware/rateLimit.js';

const router = Router();

router.post('/auth/request', limitPerIp('codesPerIp'), requestCode);
router.post('/auth/verify', limitPerIp('verificationsPerIp'), verifyCode);
router.post('/auth/sign-out', requireSignIn, signOut);
router.post('/auth/sign-out-everywhere', requireSignIn, signOutEverywhere);

router.get('/me', requireSignIn, getAccount);
router.patch('/me', requireActiveMember, updateProfile);
router.delete('/me', requireSignIn, deleteAccount);

router.post('/memberships', requireSignIn, createMembership);
router.delete('/memberships/me', requireSignIn, deleteOwnMembership);

export default router;
