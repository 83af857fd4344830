import { renderApp } from './renderApp';
import { createBrowserServices } from './standIns/createBrowserServices';

renderApp(createBrowserServices());
