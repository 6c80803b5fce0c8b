import appConfig from '../app/app.config.js';

// Expo resolves asset paths against the project directory, which is dev/ here.
const sharedConfig = JSON.parse(JSON.stringify(appConfig).replaceAll('"./', '"../app/'));

export default { ...sharedConfig, slug: 'keyrail-dev' };
