import { z } from 'zod';

const MAX_COMPONENT = 127;

/** What a region looks like, as a short quantized vector from which no picture can be rebuilt. */
export const embeddingSchema = z.object({
  /** Vectors from different versions of the model cannot be compared. */
  modelVersion: z.int(),
  vector: z.array(z.int().min(-MAX_COMPONENT).max(MAX_COMPONENT)).max(256),
});
export type Embedding = z.infer<typeof embeddingSchema>;

export function createEmbedding(modelVersion: number, components: readonly number[]): Embedding {
  const scale = MAX_COMPONENT / Math.max(...components.map(Math.abs));
  return { modelVersion, vector: components.map((component) => Math.round(component * scale)) };
}

/** Returns the cosine similarity, or 0 when the embeddings come from different model versions. */
export function calculateSimilarity(first: Embedding, second: Embedding): number {
  if (first.modelVersion !== second.modelVersion) return 0;
  const product = first.vector.reduce(
    (total, component, index) => total + component * (second.vector[index] ?? 0),
    0,
  );
  return product / (Math.hypot(...first.vector) * Math.hypot(...second.vector));
}
