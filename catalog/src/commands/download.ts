// Usage: npm run catalog:download. Writes to FOOD_DATA_DIRECTORY, or else to catalog/downloads.
import { runCommand } from './runCommand';
import { type DownloadEvent, downloadFoodData } from '../download/downloadFoodData';
import { DOWNLOAD_DIRECTORY } from '../paths';

const USDA_BASE_URL = 'https://fdc.nal.usda.gov/fdc-datasets/';
const OPEN_FOOD_FACTS_URL = 'https://static.openfoodfacts.org/data/en.openfoodfacts.org.products.csv.gz';
const PROGRESS_INTERVAL_MS = 5000;

let lastProgressTime = 0;

function formatMegabytes(byteCount: number): string {
  return `${Math.round(byteCount / 1e6)} MB`;
}

function describeEvent(event: DownloadEvent): string {
  switch (event.type) {
    case 'progress':
      return (
        formatMegabytes(event.receivedBytes) +
        (event.totalBytes === null ? '' : ` of ${formatMegabytes(event.totalBytes)}`)
      );
    case 'converting':
      return 'converting, which takes minutes for a large archive';
    case 'written':
      return `${event.foodCount.toLocaleString('en')} foods`;
    case 'skipped':
      return 'already downloaded (delete the file to download it again)';
  }
}

function printEvent(event: DownloadEvent): void {
  if (event.type === 'progress' && Date.now() - lastProgressTime < PROGRESS_INTERVAL_MS) return;
  lastProgressTime = event.type === 'progress' ? Date.now() : 0;
  console.log(`${event.fileName}: ${describeEvent(event)}`);
}

await runCommand(async () => {
  const outputDirectory = process.env.FOOD_DATA_DIRECTORY || DOWNLOAD_DIRECTORY;
  console.log(`Downloading food data into ${outputDirectory}`);
  await downloadFoodData({
    usdaBaseUrl: USDA_BASE_URL,
    openFoodFactsUrl: OPEN_FOOD_FACTS_URL,
    outputDirectory,
    onEvent: printEvent,
  });
  console.log('Done. "npm run catalog:build" or "npm run dev" adds these foods to the catalogue.');
});
