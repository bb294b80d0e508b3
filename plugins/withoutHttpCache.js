const { withAppDelegate } = require('expo/config-plugins');

const NO_CACHE = 'URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)';
const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

/** iOS's HTTP cache would write each reply to disk together with its request, key included. */
module.exports = function withoutHttpCache(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents)) throw new Error('withoutHttpCache: the app delegate has no launch method');
    if (!contents.includes(NO_CACHE))
      mod.modResults.contents = contents.replace(LAUNCH, `$&    ${NO_CACHE}\n`);
    return mod;
  });
};
