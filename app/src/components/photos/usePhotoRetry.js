import { useAction } from '../../hooks/useAction.js';
import { useCommands } from '../../hooks/useCommands.js';
import { showErrorToast } from '../../utils/toast.js';

/** The action that queues the failed upload of `photo` again. */
export const usePhotoRetry = (photo) => {
  const { retryPhoto } = useCommands();
  return useAction(() => retryPhoto(photo), { onError: showErrorToast });
};
