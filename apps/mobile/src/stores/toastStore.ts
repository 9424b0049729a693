import { create } from 'zustand';

export interface Toast {
  id: number;
  message: string;
  kind: 'done' | 'problem' | 'note';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let lastId = 0;

export function showToast(message: string, kind: Toast['kind'] = 'done'): void {
  useToastStore.setState({ toast: { id: ++lastId, message, kind } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
