import { useContext } from 'react';

import { ShowToastContext, type ShowToast } from '../context/ToastContext';

/** Returns a stable `showToast(message, action?)`. A new toast replaces the current one. */
export function useToast(): ShowToast {
  const showToast = useContext(ShowToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor');
  return showToast;
}
