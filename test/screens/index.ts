export { press, shows } from './controls';
export { device } from './device';
export { fakeServer } from './fakeServer';
export { sessionOf } from './people';
export { renderApp, renderScreen } from './render';
