import { SECOND_MS } from '@home-care-clock/domain';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import { Notice } from './notice';

const TOAST_DURATION_MS = 5 * SECOND_MS;

type ShowToast = (message: string) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  // An object, so that repeating a message restarts the timer.
  const [toast, setToast] = useState<{ message: string } | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={(message) => setToast({ message })}>
      {children}
      <div className="toast" role="status">
        {toast && <Notice tone="success">{toast.message}</Notice>}
      </div>
    </ToastContext>
  );
}

/** Returns a function that confirms a finished action. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}
