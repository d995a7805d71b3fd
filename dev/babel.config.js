// Metro's cache key includes this file's name, which must therefore match the app's.
export { default } from '../mobile/babel.config.js';
