import { useEffect, useLayoutEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/services-context';
import { useStoreDispatch, useStoreSelector } from '@/hooks/use-store';
import type { SpeechAvailability, SpeechSession } from '@/lib/services';
import { requestMicrophonePermission } from '@/store/thunks/media';

export interface Dictation {
  /** Null until the device has answered. */
  availability: SpeechAvailability | null;
  status: 'idle' | 'listening' | 'failed';
  /** What is being said. It joins the text when the recognizer finalizes it or stops. */
  interimTranscript: string;
  startDictation: () => void;
  stopDictation: () => void;
}

/** Appends speech to `text`, whatever was typed in the meantime. */
export function useDictation(text: string, onTextChange: (text: string) => void): Dictation {
  const { speech } = useServices();
  const dispatch = useStoreDispatch();
  const isInBackground = useStoreSelector((state) => state.device.appStatus === 'background');
  const [availability, setAvailability] = useState<SpeechAvailability | null>(null);
  const [status, setStatus] = useState<Dictation['status']>('idle');
  const [interimTranscript, setInterimTranscript] = useState('');
  const sessionRef = useRef<SpeechSession | null>(null);
  const textRef = useRef(text);

  useLayoutEffect(() => {
    textRef.current = text;
  }, [text]);

  // The permission can change in the phone's settings, and the microphone must not stay on.
  useEffect(() => {
    if (isInBackground) return;
    speech.getAvailability().then(setAvailability, () => setAvailability('unsupported'));
    return () => sessionRef.current?.stopRecognition();
  }, [speech, isInBackground]);

  function appendTranscript(transcript: string): void {
    if (transcript.trim() === '') return;
    const separator = /\S$/.test(textRef.current) ? ' ' : '';
    textRef.current = textRef.current + separator + transcript.trim();
    onTextChange(textRef.current);
  }

  function startRecognition(isPermitted: boolean): void {
    if (!isPermitted) return setAvailability('denied');
    if (sessionRef.current) return;
    const interim = { transcript: '' };
    setStatus('listening');
    sessionRef.current = speech.startRecognition({
      onTranscript(transcript, isFinal) {
        if (isFinal) appendTranscript(transcript);
        interim.transcript = isFinal ? '' : transcript;
        setInterimTranscript(interim.transcript);
      },
      onEnd(errorCode) {
        sessionRef.current = null;
        appendTranscript(interim.transcript);
        setInterimTranscript('');
        setStatus(errorCode === null ? 'idle' : 'failed');
      },
    });
  }

  return {
    availability,
    status,
    interimTranscript,
    startDictation: () =>
      void dispatch(requestMicrophonePermission())
        .then(startRecognition)
        .catch(() => setStatus('failed')),
    stopDictation: () => sessionRef.current?.stopRecognition(),
  };
}
