import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './App';
import { createServices } from './src/services/createServices';
import { keepAppOffline } from './src/services/device/site';

const services = createServices();
keepAppOffline(services.crashReporter);
registerRootComponent(() => createElement(App, { services }));
