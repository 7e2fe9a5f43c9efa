import { z } from 'zod';

import { labelReadingSchema } from './labelReading';
import { definePhotoContract } from '../photoUpload';

/** `reading` is null when the photo shows no nutrition facts. */
export const parseLabelContract = definePhotoContract(
  'parseLabel',
  z.object({ reading: labelReadingSchema.nullable() }),
);
