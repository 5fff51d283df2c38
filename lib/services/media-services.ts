export type SpeechAvailability = 'available' | 'denied' | 'unsupported';

export interface SpeechListener {
  /** An interim transcript replaces the previous interim one; a final transcript is complete. */
  onTranscript(transcript: string, isFinal: boolean): void;
  /** Called once, last. `errorCode` is null after a normal stop. */
  onEnd(errorCode: string | null): void;
}

export interface SpeechSession {
  stopRecognition(): void;
}

/** On-device recognition only: audio never leaves the phone. */
export interface SpeechService {
  /** Shows no dialog. A permission that has not been requested yet counts as `available`. */
  getAvailability(): Promise<SpeechAvailability>;
  requestPermission(): Promise<boolean>;
  startRecognition(listener: SpeechListener): SpeechSession;
}

export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

export interface ImageService {
  /** Shows no dialog. */
  isCameraDenied(): Promise<boolean>;
  requestCameraPermission(): Promise<boolean>;
  /** Empty when the user cancels. The result can exceed `selectionLimit`. */
  pickImages(source: 'camera' | 'library', selectionLimit: number): Promise<PickedImage[]>;
  /** The selection that was made while Android had destroyed the activity, returned once. */
  getPendingImages(): Promise<PickedImage[]>;
  /**
   * Re-encodes `image` as a JPEG without metadata and deletes the temporary files.
   * `resize` sets one side and keeps the aspect ratio; null keeps the size.
   */
  encodeJpeg(
    image: PickedImage,
    resize: { width: number } | { height: number } | null,
  ): Promise<Uint8Array>;
}

export interface FilePart {
  /** A value for `FormData.append`: a `Blob`, or `{ uri, name, type }` in React Native. */
  value: Blob;
  /** Deletes the temporary file behind `value`, if any. */
  dispose(): Promise<void>;
}

export interface MultipartService {
  createJpegPart(fileName: string, bytes: Uint8Array): Promise<FilePart>;
}
