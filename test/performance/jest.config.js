const { projects, testTimeout } = require('../../jest.config');

const iosProject = projects.find(({ displayName }) => displayName === 'ios');

// Reassure overrides `testMatch` in every project, so it gets a configuration with only one.
module.exports = {
    ...iosProject,
    rootDir: '../..',
    setupFilesAfterEnv: [
        ...iosProject.setupFilesAfterEnv,
        '<rootDir>/test/performance/setupBenchmarks.ts',
    ],
    testTimeout,
};
