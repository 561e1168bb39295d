import { createContext } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';

import { useProvidedValue } from './useProvidedValue';

interface ToastMessage {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

interface ToastState {
  toast: ToastMessage | null;
  /** Replaces the visible toast and announces it to a screen reader. */
  showToast: (toast: ToastMessage) => void;
  hideToast: () => void;
  /** The bars on screen, which the toast must not cover. */
  bottomBars: readonly { height: number }[];
  /** Returns the function that unregisters the bar. */
  registerBottomBar: (height: number) => () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore((set) => ({
    toast: null,
    showToast(toast) {
      AccessibilityInfo.announceForAccessibility(toast.message);
      set({ toast });
    },
    hideToast: () => set({ toast: null }),
    bottomBars: [],
    registerBottomBar(height) {
      const bar = { height };
      set(({ bottomBars }) => ({ bottomBars: [...bottomBars, bar] }));
      return () =>
        set(({ bottomBars }) => ({ bottomBars: bottomBars.filter((other) => other !== bar) }));
    },
  }));
}

export const ToastStoreContext = createContext<StoreApi<ToastState> | null>(null);

export function useToastStore<Selected>(select: (state: ToastState) => Selected): Selected {
  return useStore(useProvidedValue(ToastStoreContext, 'ToastStoreContext'), select);
}

export function useShowToast(): ToastState['showToast'] {
  return useToastStore((state) => state.showToast);
}
