import { registerRootComponent } from 'expo';
import App from '../App.js';
import { createBrowserServices } from './browser/createBrowserServices.js';
import { mountOptionsPanel } from './browser/mountOptionsPanel.js';
import { DEFAULT_OPTIONS } from './options.js';

// The fakes read this object on every call, so the panel and the end-to-end tests can change it at any time.
const options = { ...DEFAULT_OPTIONS, ...Object.fromEntries(new URLSearchParams(window.location.search)) };

createBrowserServices(options).then((services) => {
    window.paperlingDev = { options, services };
    mountOptionsPanel(options);
    registerRootComponent(() => <App services={services} />);
});
