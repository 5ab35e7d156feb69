import { useErrorMessage } from '../api/useErrorMessage';
import { useToast } from './Toast';

export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  return (error) => showToast({ tone: 'danger', message: getErrorMessage(error) });
}
