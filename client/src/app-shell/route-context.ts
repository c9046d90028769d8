/** Named explicitly, so that an entry point in another Expo project gets the same routes. */
export const routeContext = require.context('../../app', true, /\.tsx$/);
