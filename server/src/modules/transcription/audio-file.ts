import { parseBuffer, type IFormat } from 'music-metadata';
import { ApiError } from '../../errors/api-error.js';
import { MAX_AUDIO_DURATION_SECONDS } from './transcription.schemas.js';

interface FileType {
  fileName: string;
  mediaType: string;
}

/** Validates the recording, and names it by its content: the client's file name and media type are ignored. */
export async function createAudioFile(bytes: Buffer): Promise<File> {
  const format = await readAudioFormat(bytes);
  const fileType = format && getFileType(format);
  if (!fileType || format.duration === undefined) {
    throw new ApiError('unsupported_audio', 'audio must be a complete M4A (AAC), WebM or WAV recording.');
  }
  if (format.duration > MAX_AUDIO_DURATION_SECONDS) {
    throw new ApiError('payload_too_large', `audio exceeds ${MAX_AUDIO_DURATION_SECONDS} seconds.`);
  }
  return new File([bytes], fileType.fileName, { type: fileType.mediaType });
}

async function readAudioFormat(bytes: Buffer): Promise<IFormat | null> {
  try {
    const { format } = await parseBuffer(bytes, undefined, { duration: true, skipCovers: true });
    return format.hasAudio && !format.hasVideo ? format : null;
  } catch {
    return null;
  }
}

function getFileType({ container, codec }: IFormat): FileType | null {
  // An MP4 container is reported as its list of brands, which differs between iOS and Android.
  if (codec === 'MPEG-4/AAC') return { fileName: 'audio.m4a', mediaType: 'audio/mp4' };
  if (container === 'EBML/webm') return { fileName: 'audio.webm', mediaType: 'audio/webm' };
  if (container === 'WAVE') return { fileName: 'audio.wav', mediaType: 'audio/wav' };
  return null;
}
