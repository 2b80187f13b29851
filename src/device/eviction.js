import noop from 'lodash/noop';

// A phone never erases an installed app's documents, so there is nothing to tell.
export const watchEviction = () => noop;
