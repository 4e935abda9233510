const Sequencer = require('@jest/test-sequencer').default;
const sortBy = require('lodash/sortBy');

/** Starts the phone suites first. They take longest, but Jest's default order goes by file size. */
module.exports = class PhoneFirstSequencer extends Sequencer {
  sort(tests) {
    return sortBy(super.sort(tests), ({ path }) => !path.endsWith('phone/index.js'));
  }
};
