const Sequencer = require('@jest/test-sequencer').default;

const isBrowserTest = ({ context }) => context.config.displayName.name === 'chromium';

/** Starts the browser tests first. They take longest, but without earlier durations Jest sorts by file size. */
module.exports = class BrowserFirstSequencer extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((a, b) => isBrowserTest(b) - isBrowserTest(a));
  }
};
