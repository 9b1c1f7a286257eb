export interface ToastMessage {
  tone: 'success' | 'danger' | 'warning' | 'info';
  title: string;
  detail?: string;
  onPress?(): void;
}

export const toastDurationMs = 5000;
