import { renderApp } from './renderApp';
import { createBrowserServices } from './standIns/createBrowserServices';
import { createLocalPush } from './standIns/localPush';

const services = createBrowserServices();

renderApp({ ...services, push: createLocalPush(services.push) });
