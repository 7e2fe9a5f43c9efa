import { z } from 'zod';

import { embeddingSchema } from './embedding';
import { PLATE_CLASSES } from './plateClasses';
import { definePhotoContract } from '../photoUpload';

const plateClassSchema = z.enum(PLATE_CLASSES);
const shareSchema = z.number().min(0).max(1);

/** The part of the photo that one food covers. */
const plateRegionSchema = z.object({
  plateClass: plateClassSchema,
  /** The next most likely classes, best first. */
  alternativeClasses: z.array(plateClassSchema),
  /** The region's share of the photo. */
  areaShare: shareSchema,
  areaSquareCm: z.number().positive(),
  /** The area on a plate of the standard size. It is the same from any distance, so corrections compare it. */
  standardAreaSquareCm: z.number().positive(),
  /** A point well inside the region, as shares of the photo's width and height. */
  pin: z.object({ x: shareSchema, y: shareSchema }),
  embedding: embeddingSchema,
});
export type PlateRegion = z.infer<typeof plateRegionSchema>;

const plateRecognitionSchema = z.object({
  /** Largest first, and empty when the photo shows no food. */
  regions: z.array(plateRegionSchema),
  /** The classes that the photo most likely shows, best first, whether or not they got a region. */
  suggestedClasses: z.array(plateClassSchema),
  /** Whether areas were measured against the rim of a plate. Otherwise the frame's size is assumed. */
  hasPlateScale: z.boolean(),
});
export type PlateRecognition = z.infer<typeof plateRecognitionSchema>;

export const recognizePlateContract = definePhotoContract('recognizePlate', plateRecognitionSchema);
