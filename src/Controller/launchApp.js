import { assertServices } from '../Context/serviceInterfaces';
import { createStore } from '../Redux/createStore';
import { startApp } from './startApp';

/**
 * Creates the store and starts sync and push. They run outside the component
 * tree, which Android unmounts with its activity while the user is still on duty.
 */
export function launchApp(services) {
  assertServices(services);
  const store = createStore(services);
  return { store, stop: store.dispatch(startApp()) };
}
