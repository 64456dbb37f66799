const { readFileSync, statSync } = require('node:fs');
const path = require('node:path');

const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_SIZE_MEGABYTES = 6.5;
const EXPORT_DIRECTORY = path.join(__dirname, '../dist');

const { fileMetadata } = JSON.parse(
  readFileSync(path.join(EXPORT_DIRECTORY, 'metadata.json'), 'utf8'),
);

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
  const sizeMegabytes = statSync(bundlePath).size / BYTES_PER_MEGABYTE;
  console.log(`${platform}: ${sizeMegabytes.toFixed(2)} MB of Hermes bytecode`);
  if (sizeMegabytes > MAX_SIZE_MEGABYTES) {
    console.error(`${bundlePath} exceeds the limit of ${MAX_SIZE_MEGABYTES} MB`);
    process.exitCode = 1;
  }
}
