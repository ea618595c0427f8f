import { defineScenarios } from '../support/defineScenarios';

defineScenarios('shell', [
    { name: 'member-offline', login: 'jordan', state: 'offline' },
    { name: 'administrator-offline', login: 'renee', state: 'offline' },
]);
