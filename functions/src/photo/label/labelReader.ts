import {
  isReadingCertain,
  type LabelReading,
  reconcileReadings,
  selectBestReading,
} from '@dayring/core/photo/label/labelReading';
import { parseLabelText } from '@dayring/core/photo/label/parseLabelText';

import { loadTextReader } from './textReader';
import { decodePhoto } from '../imageGuard';

const MAX_SIDE_PIXELS = 1600;

export type LabelReader = (photoBytes: Buffer) => Promise<LabelReading | null>;

export async function loadLabelReader(modelDirectory: string): Promise<LabelReader> {
  const readText = await loadTextReader(modelDirectory);

  return async (photoBytes) => {
    let bestReading: LabelReading | null = null;
    let certainBatchCount = 0;
    for await (const boxes of readText(await decodePhoto(photoBytes, MAX_SIDE_PIXELS))) {
      // The pack's language need not be the user's, so both scripts are parsed.
      const latinReading = parseLabelText(boxes.map((box) => box.latin));
      const cyrillicReading = parseLabelText(boxes.map((box) => box.cyrillic));
      bestReading = selectBestReading([reconcileReadings(latinReading, cyrillicReading), bestReading]);
      if (bestReading === null || !isReadingCertain(bestReading)) continue;
      certainBatchCount += 1;
      // Fibre, sugar and salt can stand below the last macro, so one more batch is read for them.
      if (certainBatchCount > 1 || !Object.values(bestReading.details).includes(null)) break;
    }
    return bestReading;
  };
}
