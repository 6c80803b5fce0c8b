import App from '@keyrail/app/src/App.js';
import { createServices } from '@keyrail/app/src/services/createServices.js';
import { registerRootComponent } from 'expo';

import DemoLogins from './DemoLogins.js';
import { API_URL } from './devAddresses.js';

const services = createServices({ serverUrl: API_URL });

registerRootComponent(() => <App services={services} SignInExtras={DemoLogins} />);
