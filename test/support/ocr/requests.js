/** The request that reads a `kind` of text, `plate` or `vin`, from the image `content`. */
export const requestReading = (user, kind, content) =>
  user.post('/ocr').field({ kind }).attach('photo', content, 'photo.jpg');
