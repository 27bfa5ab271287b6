import { readFileSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = 'dist';
const PLATFORMS = ['ios', 'android'];
/** Source maps give paths from the project root, with a leading slash. */
const ENTRY_SOURCE = '/index.ts';
const FORBIDDEN_SOURCE_PATTERN = /^\/(dev|test|e2e|scripts)\/|^\/(app|src)\/.*\.test\./;

function readExportedFile(relativePath: string): string {
  return readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8');
}

const { fileMetadata } = JSON.parse(readExportedFile('metadata.json'));

for (const platform of PLATFORMS) {
  const sources: string[] = JSON.parse(
    readExportedFile(`${fileMetadata[platform].bundle}.map`),
  ).sources;
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_SOURCE}`);
  }

  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  console.log(`${platform}: none of ${sources.length} modules is development or test code`);
}
