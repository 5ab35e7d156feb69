import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Button } from '../../../components/Button';
import { ListGroupItem } from '../../../components/ListGroupItem';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useIsOffline } from '../../../hooks/useIsOffline';
import { useArchiveImports } from '../api/useArchiveImports';
import { isUploadedArchive } from '../core/upload';
import { usePickFiles } from '../hooks/usePickFiles';
import { useUploads } from '../hooks/useUploads';
import { ArchiveList } from './ArchiveList';
import { ExportGuides } from './ExportGuides';
import { UploadIntroCard, UploadProgressCard, UploadResultCard } from './UploadCards';
import { UploadRow } from './UploadRow';

export function ImportScreen() {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const pickFiles = usePickFiles();
  const { uploads, summary } = useUploads();
  const hasArchives = Boolean(useArchiveImports().data?.length);
  // An uploaded archive moves to the archive list, where the server reports on it.
  const rows = uploads.filter((upload) => !isUploadedArchive(upload));
  const isEmpty = uploads.length === 0 && !hasArchives;

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title={t('sources.files.title')} fallbackHref="/sources" />}
      footer={
        <View className="gap-3">
          {isOffline && <Notice tone="warning" message={t('sources.files.needsNetwork')} />}
          <Button
            variant={isEmpty ? 'primary' : 'secondary'}
            icon={FolderOpen}
            label={t(isEmpty ? 'sources.files.choose' : 'sources.files.chooseMore')}
            isDisabled={isOffline}
            isLoading={pickFiles.isPending}
            onPress={pickFiles.mutate}
          />
        </View>
      }
    >
      <FlatList
        data={rows}
        contentContainerClassName="px-4 pb-4 pt-2"
        ListHeaderComponent={
          rows.length > 0 ? (
            <View className="pb-3">
              {summary.activeUpload ? <UploadProgressCard /> : <UploadResultCard />}
            </View>
          ) : null
        }
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} itemCount={rows.length}>
            <UploadRow upload={item} />
          </ListGroupItem>
        )}
        ListFooterComponent={
          <View className={rows.length > 0 ? 'gap-3 pt-3' : 'gap-3'}>
            {isEmpty && <UploadIntroCard />}
            <ArchiveList />
            <ExportGuides />
          </View>
        }
      />
    </Screen>
  );
}
