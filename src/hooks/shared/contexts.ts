import { createContext, use, type Context, type RefObject } from 'react';
import type { Services } from '../../services/services';
import type { AppRuntime } from '../../store/appRuntime';
import type { DialogStore } from '../../store/dialogStore';
import type { NoticeToast } from './notices';

export const ServicesContext = createContext<Services | null>(null);
export const RuntimeContext = createContext<AppRuntime | null>(null);
export const DialogContext = createContext<DialogStore | null>(null);
export const ToastContext = createContext<RefObject<NoticeToast> | null>(null);

export function useRequiredContext<Value>(
  context: Context<Value | null>,
  contextName: string,
): Value {
  const value = use(context);
  if (value === null) {
    throw new Error(`${contextName} has no provider`);
  }
  return value;
}

export const useServices = () =>
  useRequiredContext(ServicesContext, 'ServicesContext');
export const useRuntime = () =>
  useRequiredContext(RuntimeContext, 'RuntimeContext');
export const useDialogStore = () =>
  useRequiredContext(DialogContext, 'DialogContext');
/** The current toast, for actions that extend or replace it. */
export const useToastRef = () =>
  useRequiredContext(ToastContext, 'ToastContext');
