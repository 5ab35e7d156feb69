import path from 'node:path';

export const REPOSITORY_DIRECTORY = path.resolve(__dirname, '../..');
export const SERVER_BINARY_PATH = path.join(REPOSITORY_DIRECTORY, 'e2e/dist/server');
export const APP_EXPORT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'client/dev/dist');
export const SCREENSHOT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'e2e/screenshots');
