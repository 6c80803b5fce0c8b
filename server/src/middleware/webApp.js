import { basename, extname } from 'node:path';
import express from 'express';

// Expo puts a content hash in the name of every bundle and asset.
const HASHED_FILE_NAME = /[.-][0-9a-f]{32}[.@]/;

const setCacheHeader = (response, filePath) => {
  const isImmutable = HASHED_FILE_NAME.test(basename(filePath));
  response.set('Cache-Control', isImmutable ? 'public, max-age=31536000, immutable' : 'no-cache');
};

/** A path with no extension is a screen. A missing script must stay a 404, not become HTML. */
const rewriteScreenPath = (request, _response, next) => {
  if (extname(request.path) === '') request.url = '/index.html';
  next();
};

/** Serves the web build in `webDirectory`. Without a build, every request passes through. */
export const serveWebApp = (webDirectory) => [
  rewriteScreenPath,
  express.static(webDirectory, { index: false, redirect: false, setHeaders: setCacheHeader }),
];
