const { getSentryExpoConfig } = require('@sentry/react-native/metro');

/** The server's virtual environment holds thousands of files that Metro has no use for. */
const SERVER_FILES = /[\\/]server[\\/]\.(venv|dev-data|\w+_cache|hypothesis)[\\/].*/;

const config = getSentryExpoConfig(__dirname, { includeWebReplay: false });
config.resolver.blockList = [config.resolver.blockList, SERVER_FILES].flat();

module.exports = config;
