/** A browser has its own gestures. The handler, with the animation library that it loads, is a quarter of the bundle. */
export { Fragment as AppRoot } from 'react';
