import { SYNC_TIMING } from '../config/syncTiming.js';
import { useServerRequest } from './useServerRequest.js';

const LOGO_URL = '/workspace/logo';

/** Returns `saveLogo(logo)`. `logo` is a result of `pickLogo`, or null to remove the logo. */
export const useLogoSave = () => {
  const { request } = useServerRequest();

  return (logo) => {
    if (logo === null) return request({ method: 'delete', url: LOGO_URL });
    const data = new FormData();
    data.append('logo', logo.uploadPart);
    return request({ method: 'put', url: LOGO_URL, data, timeout: SYNC_TIMING.uploadTimeout });
  };
};
