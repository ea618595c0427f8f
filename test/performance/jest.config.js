const { projects, testTimeout } = require('../../jest.config');

// Reassure overrides `testMatch` in every project, so it gets a configuration with only one.
module.exports = {
    ...projects.find(({ displayName }) => displayName === 'ios'),
    rootDir: '../..',
    testTimeout,
};
