import { createContext, useContext, useEffect, useState, type PropsWithChildren } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Toast, type ToastContent } from '../components/common/Toast';
import { useRequiredContext } from './useRequiredContext';

const CONFIRMATION_DURATION_MS = 3000;
/** For a toast that has to be read or answered. */
const LONG_DURATION_MS = 6000;

type ShowToast = (toast: ToastContent) => void;

const ToastContext = createContext<ShowToast | null>(null);
const VisibleToastContext = createContext<ToastContent | null>(null);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastContent | null>(null);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const isConfirmation = (toast.tone ?? 'success') === 'success' && !toast.action;
    const durationMs = isConfirmation ? CONFIRMATION_DURATION_MS : LONG_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={setToast}>
      <VisibleToastContext value={toast}>{children}</VisibleToastContext>
      {toast && <Toast key={toast.message} {...toast} onDismiss={() => setToast(null)} />}
    </ToastContext>
  );
}

/** A Modal covers the provider's toast. This repeats inside it an error raised since it opened. */
export function ModalToast() {
  const toast = useContext(VisibleToastContext);
  const [earlierToast] = useState(toast);
  if (toast === earlierToast || toast?.tone !== 'danger') return null;
  return <Toast message={toast.message} tone={toast.tone} />;
}

export function useToast(): ShowToast {
  return useRequiredContext(ToastContext, 'ToastContext');
}
