const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The server is a separate package, so Metro neither indexes nor watches its files.
const serverDirectory = path.join(__dirname, 'server', path.sep);
config.resolver.blockList = [
    ...[config.resolver.blockList].flat(),
    new RegExp(`^${serverDirectory.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`),
];

module.exports = config;
