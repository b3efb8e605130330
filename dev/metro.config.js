const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const tsx = require('tsx/cjs/api');

const { handlePrintRequest } = tsx.require('./server/print-endpoint.ts', __filename);

const config = getDefaultConfig(__dirname);

// Edits in ../src are not seen unless the whole repository is watched.
config.watchFolders = [path.resolve(__dirname, '..')];

config.server.enhanceMiddleware = (handleMetroRequest) => (request, response, next) =>
  request.url === '/print'
    ? handlePrintRequest(request, response)
    : handleMetroRequest(request, response, next);

module.exports = config;
