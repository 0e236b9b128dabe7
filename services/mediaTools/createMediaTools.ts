import type { MediaFile } from 'domain/media';
import { NativeMediaTools } from 'specs/NativeMediaTools';

import { resolveRecordingPath } from '../fileSystem/resolveRecordingPath';
import type { MediaTools } from './MediaTools';

export function createMediaTools(): MediaTools {
  return {
    async extractAudio(video) {
      const audio: MediaFile = {
        kind: 'audio',
        path: video.path.replace(/[^/]+$/, 'audio.m4a'),
        contentType: 'audio/mp4',
      };
      await NativeMediaTools.extractAudio(
        resolveRecordingPath(video.path),
        resolveRecordingPath(audio.path),
      );
      return audio;
    },
    readDurationSec: file =>
      NativeMediaTools.readDurationSec(resolveRecordingPath(file.path)),
  };
}
