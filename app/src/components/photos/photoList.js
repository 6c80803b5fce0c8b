/** A vehicle's photo has an `id`. A captured photo that is not queued yet has only a `fileName`. */
export const getPhotoKey = ({ id, fileName }) => id ?? fileName;

export const formatPhotoPosition = (index, photoCount) => `Photo ${index + 1} of ${photoCount}`;
