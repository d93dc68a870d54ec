import { create } from "zustand";

const MOST_AT_ONCE = 3;

let lastId = 0;

const useToastStore = create((set) => ({
  toasts: [],

  /** `tone` is "info", "success", "warning" or "error". A repeated message replaces itself. */
  show: ({ tone = "info", message }) =>
    set(({ toasts }) => ({
      toasts: [
        ...toasts.filter((toast) => toast.message !== message),
        { id: ++lastId, tone, message },
      ].slice(-MOST_AT_ONCE),
    })),

  dismiss: (id) => set(({ toasts }) => ({ toasts: toasts.filter((toast) => toast.id !== id) })),
}));

export default useToastStore;
