import { Router } from 'express';
import { decideApproval, getApprovals, requestSignoff } from '../controllers/approvals.js';
import { getMembers, updateMember } from '../controllers/members.js';
import {
  createWorkspace,
  deleteLogo,
  getLogo,
  regenerateInviteCode,
  updateWorkspace,
  uploadLogo,
} from '../controllers/workspace.js';
import { requireActiveMember, requirePermission, requireSignIn } from '../middleware/access.js';
import { acceptImage } from '../middleware/upload.js';

const router = Router();
const requireWorkspaceAdmin = requirePermission('manageWorkspace');

router.post('/workspaces', requireSignIn, createWorkspace);
router.patch('/workspace', requireWorkspaceAdmin, updateWorkspace);
router.get('/workspace/logo', requireActiveMember, getLogo);
router.put('/workspace/logo', requireWorkspaceAdmin, acceptImage('logo'), uploadLogo);
router.delete('/workspace/logo', requireWorkspaceAdmin, deleteLogo);
router.post('/workspace/invite-code', requirePermission('managePeople'), regenerateInviteCode);

router.get('/members', requireActiveMember, getMembers);
router.patch('/members/:id', requirePermission('managePeople'), updateMember);

router.get('/approvals', requirePermission('viewApprovals'), getApprovals);
router.post('/approvals', requirePermission('requestSignoff'), requestSignoff);
router.post('/approvals/:id/decision', requirePermission('decideSignoff'), decideApproval);

export default router;
