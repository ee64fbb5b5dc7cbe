import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { z } from 'zod';

const execFileAsync = promisify(execFile);

const STREAM_FIELDS = 'codec_type,codec_name,width,height,sample_rate,channels,extradata_hash';
const FFPROBE_INVALID_INPUT_EXIT_CODE = 1;

const probeOutputSchema = z.object({
  streams: z.array(
    z.looseObject({
      codec_type: z.string(),
      codec_name: z.string().optional(),
      width: z.number().optional(),
      height: z.number().optional(),
    }),
  ),
  format: z.object({ duration: z.coerce.number().default(0), size: z.coerce.number() }),
});

export interface VideoFile {
  filePath: string;
  durationSeconds: number;
  sizeBytes: number;
  width: number;
  height: number;
  videoCodec: string | undefined;
  hasAudio: boolean;
  /** Equal for two files exactly when they can be joined without re-encoding. */
  encodingSignature: string;
}

/** Returns null for a file without playable video, such as a segment cut short by a crash. */
export async function probeVideo(filePath: string): Promise<VideoFile | null> {
  const output = await execFileAsync('ffprobe', [
    ...['-loglevel', 'error', '-of', 'json', '-show_data_hash', 'sha256'],
    ...['-show_entries', `format=duration,size:stream=${STREAM_FIELDS}`, filePath],
  ]).catch((error: { code?: unknown }) => {
    if (error.code === FFPROBE_INVALID_INPUT_EXIT_CODE) return null;
    throw error;
  });
  if (!output) return null;

  const { streams, format } = probeOutputSchema.parse(JSON.parse(output.stdout));
  const videoStream = streams.find((stream) => stream.codec_type === 'video');
  if (!videoStream?.width || !videoStream.height || format.duration === 0) return null;
  return {
    filePath,
    durationSeconds: format.duration,
    sizeBytes: format.size,
    width: videoStream.width,
    height: videoStream.height,
    videoCodec: videoStream.codec_name,
    hasAudio: streams.some((stream) => stream.codec_type === 'audio'),
    encodingSignature: JSON.stringify(streams),
  };
}
