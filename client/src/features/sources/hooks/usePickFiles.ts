import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../components/Toast';
import { usePorts } from '../../../ports/PortsContext';
import { useUserScope } from '../../../store/SessionContext';

/** Opens the system picker and uploads the choice. It stays pending while iOS copies a large file. */
export function usePickFiles() {
  const { t } = useTranslation();
  const { filePicker } = usePorts();
  const { uploadQueue } = useUserScope();
  const showToast = useToast();
  return useMutation({
    mutationFn: async () => uploadQueue.addFiles(await filePicker.pickFiles()),
    onError: () => showToast({ tone: 'danger', message: t('sources.files.pickerFailed') }),
  });
}
