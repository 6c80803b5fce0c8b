import { Router } from 'express';
import { deletePhoto, getPhoto, getThumbnail, uploadPhoto } from '../controllers/photos.js';
import { requireActiveMember } from '../middleware/access.js';
import { acceptImage } from '../middleware/upload.js';

const router = Router();

router.post('/photos', requireActiveMember, acceptImage('photo'), uploadPhoto);
router.get('/photos/:id', requireActiveMember, getPhoto);
router.get('/photos/:id/thumbnail', requireActiveMember, getThumbnail);
router.delete('/vehicles/:id/photos/:photoId', requireActiveMember, deletePhoto);

export default router;
