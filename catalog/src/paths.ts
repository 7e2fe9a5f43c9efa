import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const CATALOG_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const RECORDS_DIRECTORY = path.join(CATALOG_DIRECTORY, 'data');
export const DOWNLOAD_DIRECTORY = path.join(CATALOG_DIRECTORY, 'downloads');
/** A copy of the download beside the repository, which several checkouts can share. */
export const SHARED_FOOD_DATA_DIRECTORY = path.join(CATALOG_DIRECTORY, '../../shared/datasets/foods');
export const OUTPUT_DIRECTORY = path.join(CATALOG_DIRECTORY, 'output');

export const DATABASE_FILE_NAME = 'catalog.db';
export const MANIFEST_FILE_NAME = 'manifest.json';
export const DATABASE_PATH = path.join(OUTPUT_DIRECTORY, DATABASE_FILE_NAME);
