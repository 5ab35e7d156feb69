import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportOutcome } from '../../../api/schema';
import { useErrorMessage } from '../../../api/useErrorMessage';
import { IconTile } from '../../../components/IconTile';
import { InlineSpinner } from '../../../components/InlineSpinner';
import { ListRow } from '../../../components/ListRow';
import type { Upload } from '../core/upload';
import { describeSizeLimit, describeSkippedFile } from '../core/uploadText';
import { RESULT_ICONS } from './resultIcons';
import { SOURCE_ICONS } from './sourceIcons';

export const UploadRow = memo(function UploadRow({ upload }: { upload: Upload }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const title = upload.file.name;

  switch (upload.status) {
    case 'completed':
      return <CompletedRow title={title} outcomes={upload.report.results} />;
    case 'too_large':
      return (
        <ListRow
          title={title}
          subtitle={describeSizeLimit(title)}
          leading={<IconTile icon={RESULT_ICONS.limit_exceeded} tone="warning" />}
        />
      );
    case 'failed':
      return (
        <ListRow
          title={title}
          subtitle={getErrorMessage(upload.error)}
          leading={<IconTile icon={CloudOff} tone="danger" />}
        />
      );
    default:
      return (
        <ListRow
          title={title}
          subtitle={t(`sources.files.row.${upload.status}`)}
          leading={<IconTile icon={SOURCE_ICONS.file} />}
          trailing={upload.status === 'uploading' && <InlineSpinner />}
        />
      );
  }
});

function CompletedRow({ title, outcomes }: { title: string; outcomes: ImportOutcome[] }) {
  const { t } = useTranslation();
  const rides = outcomes.filter(({ result }) => result === 'imported');
  const [ride] = rides;
  if (ride) {
    return (
      <ListRow
        title={title}
        subtitle={t('sources.files.row.imported', { count: rides.length })}
        leading={<IconTile icon={RESULT_ICONS.imported} tone="accent" />}
        onPress={() => router.navigate(rides.length === 1 ? `/rides/${ride.rideId}` : '/rides')}
      />
    );
  }

  // Of a multi-sport file, the cycling leg has the reason that matters.
  const result = outcomes.find((outcome) => outcome.result !== 'not_cycling')?.result ?? 'not_cycling';
  return (
    <ListRow
      title={title}
      subtitle={describeSkippedFile(title, result)}
      leading={<IconTile icon={RESULT_ICONS[result]} tone="warning" />}
    />
  );
}
