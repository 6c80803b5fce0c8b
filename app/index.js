import { registerRootComponent } from 'expo';

import { defineBackgroundAlerts } from './src/alerts/backgroundAlerts.js';
import App from './src/App.js';
import { createServices } from './src/services/createServices.js';
import { registerServiceWorker } from './src/services/serviceWorker';

const services = createServices();

defineBackgroundAlerts(services);
registerRootComponent(() => <App services={services} />);
registerServiceWorker();
