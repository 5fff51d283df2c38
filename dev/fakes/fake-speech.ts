import type { SpeechAvailability, SpeechListener, SpeechService } from '@/lib/services';

export interface FakeSpeech extends SpeechService {
  availability: SpeechAvailability;
  /** The user's answer to the permission dialog. A refusal makes `availability` `denied`. */
  grantsPermission: boolean;
  /** Unless empty, each session reports it: as interim at the start and as final when stopped. */
  dictatedText: string;
  isListening(): boolean;
  emitTranscript(transcript: string, isFinal: boolean): void;
  /** Ends the session from the recognizer's side, with no final transcript. */
  endRecognition(errorCode: string | null): void;
}

export function createFakeSpeech(): FakeSpeech {
  let activeListener: SpeechListener | null = null;

  function emitDictatedText(isFinal: boolean): void {
    if (speech.dictatedText) speech.emitTranscript(speech.dictatedText, isFinal);
  }

  const speech: FakeSpeech = {
    availability: 'available',
    grantsPermission: true,
    dictatedText: '',
    isListening: () => activeListener !== null,
    emitTranscript: (transcript, isFinal) => activeListener?.onTranscript(transcript, isFinal),
    endRecognition(errorCode) {
      const listener = activeListener;
      activeListener = null;
      listener?.onEnd(errorCode);
    },
    getAvailability: async () => speech.availability,
    async requestPermission() {
      if (!speech.grantsPermission) speech.availability = 'denied';
      return speech.availability === 'available';
    },
    startRecognition(listener) {
      activeListener = listener;
      void Promise.resolve().then(() => emitDictatedText(false));
      return {
        stopRecognition() {
          if (activeListener !== listener) return;
          emitDictatedText(true);
          speech.endRecognition(null);
        },
      };
    },
  };
  return speech;
}
