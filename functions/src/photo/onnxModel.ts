import type * as OnnxRuntime from 'onnxruntime-node';

const THREAD_COUNT = 2;

export interface OnnxModel {
  runtime: typeof OnnxRuntime;
  session: OnnxRuntime.InferenceSession;
}

export async function loadOnnxModel(modelPath: string): Promise<OnnxModel> {
  // The runtime reads this variable when it loads, so it cannot be imported statically.
  process.env.ORT_DISABLE_TELEMETRY = '1';
  const runtime = await import('onnxruntime-node');
  const session = await runtime.InferenceSession.create(modelPath, {
    intraOpNumThreads: THREAD_COUNT,
    // A pattern is kept for each input shape, and nearly every photo and text line has its own.
    enableMemPattern: false,
    // Each session has its own threads, and idle ones would spin on the core that the next model needs.
    extra: { session: { intra_op: { allow_spinning: '0' } } },
  });
  return { runtime, session };
}
